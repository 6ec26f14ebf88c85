import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import RowGroup from '../RowGroup';
import SettingsRow from '../SettingsRow';

/** Without photos, dates or progress, since parents also archive a registry after a loss. */
const ArchivedRegistries = ({ registries }) => {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <AppText variant="label" color="secondaryText" role="heading" style={styles.heading}>
        {t('home.archived')}
      </AppText>
      <RowGroup>
        {registries.map(({ id, title, items }) => (
          <SettingsRow
            key={id}
            icon="archive-outline"
            tone="neutral"
            title={title}
            description={t('itemCount', { count: items.length })}
            onPress={() => navigation.navigate('RegistryDetail', { registryId: id })}
          />
        ))}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
});

export default ArchivedRegistries;
