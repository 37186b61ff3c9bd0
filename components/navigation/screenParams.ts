import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TrackLabel } from '../../services/songBpmService';

export type ScreenParams = {
  Onboarding: undefined;
  RunRecovery: undefined;
  Tabs: undefined;
  ActiveWorkout: undefined;
  WorkoutSound: undefined;
  RunSummary: undefined;
  SongBpmEditor: { track: TrackLabel };
  Dashboard: undefined;
  MusicPicker: undefined;
  RunHistory: undefined;
  RunDetail: { runId: string };
  Settings: undefined;
  WatchPairing: undefined;
  SongBpmList: undefined;
  BpmImport: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;
