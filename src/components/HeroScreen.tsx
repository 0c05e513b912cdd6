import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { AppLogo } from './AppLogo';
import { AppText, IconButton, IconCircle, Screen, useIsNarrowLayout, type IconName } from './ui';

interface HeroScreenProps {
  /** Without it the app's logo is shown. A narrow layout gives its space to the form. */
  icon?: IconName;
  title: string;
  subtitle: ReactNode;
  onBack?(): void;
  children: ReactNode;
}

/** The centred layout of the screens that come before Home. */
export function HeroScreen({ icon, title, subtitle, onBack, children }: HeroScreenProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const header = onBack && (
    <View style={styles.header}>
      <IconButton variant="plain" icon="chevron-back" label="Back" onPress={onBack} />
    </View>
  );

  return (
    <Screen isScrollable header={header} contentStyle={[styles.content, !onBack && styles.centred]}>
      <View style={styles.hero}>
        {!icon && <AppLogo />}
        {icon && !isNarrow && <IconCircle icon={icon} size={64} />}
        <AppText
          role="heading"
          variant="screenTitle"
          maxFontSizeMultiplier={1.5}
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="small" color="faint" align="center" style={styles.subtitle}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', padding: spacing.xs },
  content: { alignSelf: 'center', width: '100%', maxWidth: 440 },
  centred: { justifyContent: 'center' },
  hero: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  title: { paddingTop: spacing.sm },
  subtitle: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
}));
