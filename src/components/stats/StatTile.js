import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

const StatTile = ({ icon, tone, value, label }) => (
  <Card accessible aria-label={`${value} ${label}`} style={styles.tile}>
    <IconTile icon={icon} tone={tone} size={36} />
    <AppText variant="title" style={styles.value}>
      {value}
    </AppText>
    <AppText variant="caption" color="secondaryText">
      {label}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 84, gap: 0, padding: spacing.md + 2 },
  value: { marginTop: spacing.sm },
});

export default StatTile;
