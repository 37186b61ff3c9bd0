import type { AudioSessionEvent } from '../domain/audio';
import type { PermissionName, PermissionState } from '../services/permissionService';
import type { FakeAdapters } from './fakes/createFakeAdapters';
import { generateTracks } from './generatedData';
import { SAMPLE_TRACKS } from './sampleLibrary';
import type { ScaledClock } from './ScaledClock';

export interface PanelControl {
  label: string;
  options: { label: string; isSelected: boolean; select: () => void }[];
}

const AUDIO_EVENTS: AudioSessionEvent[] = [
  'interruptionBegan',
  'interruptionEnded',
  'headphonesDisconnected',
  'headphonesConnected',
  'remotePause',
  'remotePlay',
  'remoteSkip',
];

function createControl<Value extends string | number>(
  label: string,
  values: Value[],
  selectedValue: Value | null,
  setValue: (value: Value) => void,
): PanelControl {
  const options = values.map((value) => ({
    label: String(value),
    isSelected: value === selectedValue,
    select: () => setValue(value),
  }));
  return { label, options };
}

/** Describes the current state of the stand-ins as rows of options. */
export function listPanelControls(fakes: FakeAdapters, clock: ScaledClock): PanelControl[] {
  const { audioSession, catalog, permissions, runner, watchClient } = fakes;
  const createPermissionControl = <Name extends PermissionName>(
    label: string,
    name: Name,
    extraStatuses: PermissionState[Name][],
  ): PanelControl =>
    createControl(
      label,
      ['granted', 'denied', 'undetermined', ...extraStatuses],
      permissions.statuses[name],
      (status) => permissions.changeStatuses({ [name]: status }),
    );

  return [
    createControl(
      'Watch broadcast',
      ['off', 'on'],
      watchClient.broadcast.isEmitting ? 'on' : 'off',
      (value) => (watchClient.broadcast.isEmitting = value === 'on'),
    ),
    createControl(
      'Speed (m/s)',
      [0, 1.4, 2.5, 3, 3.3, 4],
      runner.speedMps,
      (speedMps) => (runner.speedMps = speedMps),
    ),
    createControl(
      'Cadence',
      [110, 160, 170, 174, 178, 186],
      runner.cadenceSpm,
      (cadenceSpm) => (runner.cadenceSpm = cadenceSpm),
    ),
    createControl('Clock speed', [1, 5, 20, 60], clock.speedFactor, (factor) =>
      clock.setSpeedFactor(factor),
    ),
    createControl('Songs', [SAMPLE_TRACKS.length, 2000, 20_000], catalog.tracks.length, (count) => {
      catalog.tracks = count === SAMPLE_TRACKS.length ? SAMPLE_TRACKS : generateTracks(count);
    }),
    createPermissionControl('Music', 'music', ['no subscription']),
    createPermissionControl('Location', 'location', ['approximate', 'services off']),
    createPermissionControl('Motion', 'motion', []),
    createControl(
      'Bluetooth',
      ['granted', 'denied', 'bluetoothOff'],
      watchClient.scanError ?? 'granted',
      (status) => (watchClient.scanError = status === 'granted' ? null : status),
    ),
    createControl('Audio event', AUDIO_EVENTS, null, audioSession.events.emit),
  ];
}
