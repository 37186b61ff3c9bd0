import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../components/base/AppText';
import { Banner } from '../components/base/Banner';
import { Button } from '../components/base/Button';
import { Card } from '../components/base/Card';
import { layout } from '../components/base/layout';
import { ListRow } from '../components/base/ListRow';
import { Screen, ScrollContent } from '../components/base/Screen';
import { usePalette } from '../context/PaletteContext';
import { useServices } from '../context/ServicesContext';
import { useStoredSetting } from '../context/useStore';
import type { WatchDevice, WatchScanError } from '../domain/sensors';

interface WatchScanProps {
  onSelect: (device: WatchDevice) => void;
  onError: (error: WatchScanError) => void;
}

/** Scans for as long as it is mounted on the focused screen. */
function WatchScan({ onSelect, onError }: WatchScanProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { watchClient } = useServices();
  const [devices, setDevices] = useState<ReadonlyMap<string, WatchDevice>>(new Map());

  useFocusEffect(
    useCallback(
      () =>
        watchClient.scanForDevices(
          (device) => setDevices((found) => new Map(found).set(device.id, device)),
          onError,
        ),
      [onError, watchClient],
    ),
  );

  return (
    <>
      <View style={layout.row}>
        <ActivityIndicator color={palette.text} aria-label={t('workout.source.searching')} />
        <AppText variant="label" style={layout.fill}>
          {t('watch.scanning')}
        </AppText>
      </View>
      {[...devices.values()].map((device) => (
        <ListRow
          key={device.id}
          icon="bluetooth"
          title={device.name ?? t('watch.unnamed')}
          subtitle={t('watch.pair')}
          onPress={() => onSelect(device)}
        />
      ))}
    </>
  );
}

export function WatchPairingScreen(): ReactElement {
  const { t } = useTranslation();
  const { permissions, updateSettings } = useServices();
  const [pairedWatchId] = useStoredSetting('pairedWatchId');
  const [pairedWatchName] = useStoredSetting('pairedWatchName');
  const [scanState, setScanState] = useState<'idle' | 'scanning' | WatchScanError>('idle');
  const isScanning = scanState === 'scanning';

  function setPairedWatch(device: WatchDevice | null): void {
    updateSettings({ pairedWatchId: device?.id ?? null, pairedWatchName: device?.name ?? null });
    setScanState('idle');
  }

  const openSettings = {
    label: t('permissions.openSettings'),
    onPress: () => void permissions.openSystemSettings(),
  };
  const footer = (
    <Button
      label={t(isScanning ? 'watch.stopScan' : 'watch.scan')}
      variant={isScanning ? 'secondary' : 'primary'}
      onPress={() => setScanState(isScanning ? 'idle' : 'scanning')}
    />
  );
  return (
    <Screen kind="pushed" title={t('watch.title')} footer={footer}>
      <ScrollContent>
        {pairedWatchId !== null && (
          <ListRow
            icon="watch"
            title={pairedWatchName ?? t('watch.unnamed')}
            subtitle={t('watch.paired')}
            trailing={
              <Button
                label={t('watch.forget')}
                variant="destructive"
                isCompact
                onPress={() => setPairedWatch(null)}
              />
            }
          />
        )}
        {isScanning && <WatchScan onSelect={setPairedWatch} onError={setScanState} />}
        {scanState !== 'idle' && !isScanning && (
          <Banner
            message={t(`watch.error.${scanState}`)}
            action={scanState === 'denied' ? openSettings : undefined}
          />
        )}
        <Card>
          <AppText role="heading" variant="heading">
            {t('watch.helpTitle')}
          </AppText>
          <AppText variant="caption">{t('watch.help')}</AppText>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
