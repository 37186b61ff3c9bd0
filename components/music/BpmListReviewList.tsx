import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { BpmListRow } from '../../domain/bpmList/parseBpmList';
import type { BpmListReview } from '../../domain/bpmListReview';
import { formatBpm } from '../../utils/formatting';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { layout } from '../base/layout';
import { ListRow } from '../base/ListRow';
import { Touchable } from '../base/Touchable';

const SECTION_NAMES = [
  'matched',
  'conflicting',
  'ambiguous',
  'unmatched',
  'invalid',
  'unchanged',
] as const;
const MAX_CANDIDATE_COUNT = 3;

type SectionName = (typeof SECTION_NAMES)[number];
type ReviewItem = BpmListReview[SectionName][number];

interface RowText {
  title: string;
  subtitle: string;
  bpmText: string;
}

function formatItem(item: ReviewItem, t: TFunction): RowText {
  const formatRow = (row: BpmListRow, subtitle = row.artist): RowText => ({
    title: row.title,
    subtitle,
    bpmText: formatBpm(row.bpm, t),
  });
  if ('bpmText' in item)
    return { ...item, subtitle: t('bpmImport.line', { lineNumber: item.lineNumber }) };
  if (!('row' in item)) return formatRow(item);
  if ('enteredBpm' in item)
    return formatRow(item.row, t('bpmImport.enteredBpm', { bpm: formatBpm(item.enteredBpm, t) }));
  if ('track' in item) return formatRow({ ...item.row, ...item.track });
  const songs = item.tracks
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ title, artist }) => `${title} – ${artist}`)
    .join('; ');
  return formatRow(item.row, t('bpmImport.candidates', { songs }));
}

/** Lists each outcome of an import with its count. One outcome at a time expands to its rows. */
export function BpmListReviewList({
  fileName,
  review,
}: {
  fileName: string;
  review: BpmListReview;
}): ReactElement {
  const { t } = useTranslation();
  const [expandedName, setExpandedName] = useState<SectionName | null>(null);
  const items = useMemo(
    () =>
      SECTION_NAMES.filter((name) => name === 'matched' || review[name].length > 0).flatMap<
        SectionName | ReviewItem
      >((name) => (name === expandedName ? [name, ...review[name]] : [name])),
    [expandedName, review],
  );

  function renderSectionHeader(name: SectionName): ReactElement {
    const isExpanded = name === expandedName;
    return (
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setExpandedName(isExpanded ? null : name)}
        style={layout.row}
      >
        <AppText variant="heading" style={layout.fill}>
          {t(`bpmImport.section.${name}`, { total: review[name].length })}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
    );
  }

  function renderRow(item: ReviewItem): ReactElement {
    const { title, subtitle, bpmText } = formatItem(item, t);
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <AppText variant="label" numberOfLines={1} style={layout.shrink}>
            {bpmText}
          </AppText>
        }
      />
    );
  }

  return (
    <FlatList
      data={items}
      contentContainerStyle={layout.list}
      ListHeaderComponent={
        <AppText color="secondaryText" isCentered numberOfLines={2}>
          {fileName}
        </AppText>
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? renderSectionHeader(item) : renderRow(item)
      }
    />
  );
}
