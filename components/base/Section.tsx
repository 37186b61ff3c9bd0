import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 15, marginBottom: 25 },
});
