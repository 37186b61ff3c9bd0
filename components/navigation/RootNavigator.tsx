import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { usePalette, type Palette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useStoredSetting, useStoreSelection, useWorkoutSelection } from '../../context/useStore';
import { ActiveWorkoutScreen } from '../../screens/ActiveWorkoutScreen';
import { OnboardingScreen } from '../../screens/OnboardingScreen';
import { RunRecoveryScreen } from '../../screens/RunRecoveryScreen';
import { RunSummaryScreen } from '../../screens/RunSummaryScreen';
import { SongBpmEditorScreen } from '../../screens/SongBpmEditorScreen';
import { WorkoutSoundScreen } from '../../screens/WorkoutSoundScreen';
import type { ScreenParams } from './screenParams';
import { TabNavigator } from './TabNavigator';

const ROOT_SCREENS = {
  Onboarding: OnboardingScreen,
  RunRecovery: RunRecoveryScreen,
  Tabs: TabNavigator,
  ActiveWorkout: ActiveWorkoutScreen,
  RunSummary: RunSummaryScreen,
};

const Stack = createNativeStackNavigator<ScreenParams>();

function createNavigationTheme({ isDark, background, text }: Palette): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card: background, text } };
}

/** The services' state selects the root screen, so no back gesture can leave a run. */
function useRootScreenName(): keyof typeof ROOT_SCREENS {
  const { recovery } = useServices();
  const isWorkoutFinished = useWorkoutSelection(({ state }) => state === 'finished');
  const hasUnsavedRun = useStoreSelection(recovery.checkpoints, (list) => list.length > 0);
  const [onboardingCompleted] = useStoredSetting('onboardingCompleted');
  if (isWorkoutFinished !== null) return isWorkoutFinished ? 'RunSummary' : 'ActiveWorkout';
  if (hasUnsavedRun) return 'RunRecovery';
  return onboardingCompleted ? 'Tabs' : 'Onboarding';
}

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const rootName = useRootScreenName();
  return (
    <NavigationContainer theme={theme}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name={rootName}
          component={ROOT_SCREENS[rootName]}
          options={{ animation: 'fade' }}
        />
        <Stack.Group
          navigationKey={rootName}
          // A native sheet lies outside the root provider, and has insets of its own.
          screenLayout={({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>}
          screenOptions={{ presentation: 'modal', animation: 'slide_from_bottom' }}
        >
          <Stack.Screen name="SongBpmEditor" component={SongBpmEditorScreen} />
          <Stack.Screen name="WorkoutSound" component={WorkoutSoundScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
