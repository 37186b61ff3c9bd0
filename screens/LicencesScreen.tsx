import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import licences from '../assets/licences.json';
import { AppText } from '../components/base/AppText';
import { Icon } from '../components/base/Icon';
import { layout } from '../components/base/layout';
import { ListRow } from '../components/base/ListRow';
import { Screen } from '../components/base/Screen';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  return (
    <Screen kind="pushed" title={t('about.licencesTitle')}>
      <FlatList
        data={licences.packages}
        extraData={expandedIndex}
        contentContainerStyle={layout.list}
        renderItem={({ item, index }) => (
          <View style={layout.column}>
            <ListRow
              title={item.name}
              subtitle={[item.version, item.licence].filter(Boolean).join(' · ')}
              trailing={
                <Icon
                  name={index === expandedIndex ? 'chevron-up' : 'chevron-down'}
                  size={20}
                  color="secondaryText"
                />
              }
              aria-expanded={index === expandedIndex}
              onPress={() => setExpandedIndex(index === expandedIndex ? null : index)}
            />
            {index === expandedIndex && (
              <AppText variant="caption">{licences.texts[item.textIndex]}</AppText>
            )}
          </View>
        )}
      />
    </Screen>
  );
}
