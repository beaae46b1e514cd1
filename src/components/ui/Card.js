import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, shadow, space } from '../../constants/theme';
import { Heading } from './Copy';
import { FadeIn } from './FadeIn';

export function Card({ title, raised, tone = 'surfaceVariant', style, children, ...props }) {
  const backgroundColor = useTheme().colors[tone];
  return (
    <FadeIn style={[styles.card, raised && styles.raised, { backgroundColor }, style]} {...props}>
      {title && <Heading>{title}</Heading>}
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm, borderRadius: radius.card, boxShadow: shadow.card },
  raised: { borderRadius: radius.raised, boxShadow: shadow.raised },
});
