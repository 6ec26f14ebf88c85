import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { groupGiftsByGuest } from '../../utils/gifts';
import Illustration from '../Illustration';
import PromptCard, { PROMPT_IMAGE_SIZE } from './PromptCard';

function formatGiverNames([first, second, ...others], t) {
  if (!second) return first;
  if (others.length === 0) return t('thanksPrompt.twoNames', { first, second });
  return t('thanksPrompt.manyNames', { first, second, count: others.length });
}

/** Shows while a guest of `registry` has not been thanked. `hasTitle` tells several registries apart. */
const ThanksPrompt = ({ registry, hasTitle }) => {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();
  const giverNames = groupGiftsByGuest(registry)
    .filter((guest) => !guest.isThanked)
    .map((guest) => guest.giverName);
  if (giverNames.length === 0) return null;

  const names = formatGiverNames(giverNames, t);
  return (
    <PromptCard
      image={
        <View style={styles.tile}>
          <Illustration name="gift" size={PROMPT_IMAGE_SIZE} />
        </View>
      }
      title={t('thanksPrompt.title', { count: giverNames.length })}
      description={hasTitle ? `${registry.title} · ${names}` : names}
      onPress={() => navigation.navigate('Gifts', { registryId: registry.id })}
    />
  );
};

const styles = StyleSheet.create({
  tile: { borderRadius: radii.photo, backgroundColor: colors.warningTint },
});

export default ThanksPrompt;
