import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';

export const PROMPT_IMAGE_SIZE = 56;

/** A suggested next step. `image` is a node of PROMPT_IMAGE_SIZE. */
const PromptCard = ({ image, title, description, onPress }) => (
  <Card onPress={onPress} style={styles.card}>
    {image}
    <View style={styles.texts}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={2}>
        {description}
      </AppText>
    </View>
    <Icon source="chevron-right" size={24} color={colors.secondaryText} />
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});

export default PromptCard;
