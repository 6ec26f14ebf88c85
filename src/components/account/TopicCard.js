import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

/** A heading with an icon, above a bulleted list of `statements`. */
const TopicCard = ({ icon, tone, title, statements }) => (
  <Card>
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
    </View>
    {statements.map((statement, index) => (
      <View key={index} style={styles.statement}>
        <View style={styles.bullet} />
        <AppText style={styles.text}>{statement}</AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statement: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.xs },
  bullet: {
    width: 5,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  text: { flex: 1 },
});

export default TopicCard;
