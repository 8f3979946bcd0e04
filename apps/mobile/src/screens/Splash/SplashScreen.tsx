import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Canvas } from '../../components/Canvas';
import { Logo } from '../../components/Logo';

export function SplashScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Canvas>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <Logo />
      </View>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
