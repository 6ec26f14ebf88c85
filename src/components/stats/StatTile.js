import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

const MIN_WIDTH = 84;

const StatTile = ({ icon, tone, value, label }) => {
  const flexBasis = useScaledWidth(MIN_WIDTH);
  return (
    <Card accessible aria-label={`${value} ${label}`} style={[styles.tile, { flexBasis }]}>
      <IconTile icon={icon} tone={tone} size={36} />
      <AppText variant="title" style={styles.value}>
        {value}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: 0, padding: spacing.md + 2 },
  value: { marginTop: spacing.sm },
});

export default StatTile;
