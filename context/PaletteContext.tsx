import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStoredSetting } from './useStore';

const SHARED_COLORS = {
  success: '#28A745',
  error: '#DC3545',
  onError: '#FFFFFF',
  scrim: 'rgba(0,0,0,0.6)',
  distanceSeries: '#007BFF',
  cadenceSeries: '#00A884',
  paceSeries: '#9966FF',
  onBeatSeries: '#E13381',
};

export const lightPalette = {
  ...SHARED_COLORS,
  isDark: false,
  background: '#FFFFFF',
  surface: '#F7F7F7',
  text: '#000000',
  secondaryText: '#666666',
  // `error` is under 4.5:1 on `surface` and on the dark background, so text has its own shades.
  errorText: '#C82333',
  border: 'rgba(0,0,0,0.2)',
  outline: '#8A8A8A',
  track: '#D3D3D3',
  primary: '#000000',
  onPrimary: '#FFFFFF',
  featureCard: '#000000',
  secondaryFeatureCard: '#D3D3D3',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...SHARED_COLORS,
  isDark: true,
  background: '#121212',
  surface: '#1E1E1E',
  text: '#FFFFFF',
  secondaryText: '#A8A8A8',
  errorText: '#FF7B86',
  border: 'rgba(125,125,125,0.1)',
  outline: '#707070',
  track: '#444444',
  primary: '#FFFFFF',
  onPrimary: '#000000',
  featureCard: '#1E1E1E',
  secondaryFeatureCard: '#1E1E1E',
};

export type ColorRole = Exclude<keyof Palette, 'isDark'>;

export const PaletteContext = createContext(lightPalette);

export function PaletteProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme();
  const [appearance] = useStoredSetting('appearance');
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <PaletteContext value={scheme === 'dark' ? darkPalette : lightPalette}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
