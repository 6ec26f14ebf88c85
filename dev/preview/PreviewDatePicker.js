import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '../../src/components/AppButton';
import AppDialog from '../../src/components/AppDialog';
import { fonts } from '../../src/constants/theme';
import { toCalendarDate } from '../../src/utils/dates';

const INPUT_STYLE = { padding: 12, fontFamily: fonts.regular, fontSize: 16 };

const PreviewDatePicker = ({ title, value, onSelect, onDismiss }) => {
  const { t } = useTranslation();
  const [text, setText] = useState(toCalendarDate(value));
  return (
    <AppDialog title={title} onDismiss={onDismiss}>
      <input type="date" value={text} onChange={(event) => setText(event.target.value)} style={INPUT_STYLE} />
      <AppButton label={t('done')} isDisabled={!text} onPress={() => onSelect(parseISO(text))} />
    </AppDialog>
  );
};

export default PreviewDatePicker;
