import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OWN_NAME_FIELD } from '@/components/auth/fields';
import { FormTextField, ListRow, RowGroup, SectionTitle, Select } from '@/components/shared';
import { useUser } from '@/context/account';
import { useActionForm } from '@/hooks/useActionForm';
import { useStoreAction } from '@/hooks/useStoreAction';
import { displayNameForm } from '@/lib/accountForms';
import { failureMessage } from '@/lib/failure';
import { UNIT_SYSTEMS } from '@/lib/records';
import { t } from '@/locales';
import { editProfile } from '@/services/family/profile';
import { space } from '@/theme';
import { FormSheet } from './FormSheet';

const UNIT_OPTIONS = UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.you.${value}`) }));

function NameSheet({ onClose }: { onClose: () => void }) {
  const { displayName } = useUser();
  const edit = useStoreAction(editProfile);
  const form = useActionForm(displayNameForm, { displayName }, (change) =>
    edit.mutateAsync(change).then(onClose),
  );
  return (
    <FormSheet title={t('settings.you.editName')} form={form} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="displayName"
        {...OWN_NAME_FIELD}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function ProfileSection() {
  const { displayName, email, units } = useUser();
  const edit = useStoreAction(editProfile);
  const [naming, setNaming] = useState(false);
  return (
    <>
      <SectionTitle title={t('settings.you.title')} />
      <RowGroup>
        <ListRow
          icon="account-edit-outline"
          title={displayName}
          detail={email}
          chevron
          onPress={() => setNaming(true)}
        />
        <View style={styles.units}>
          <Select
            label={t('settings.you.units')}
            hint={t('settings.you.unitsHint')}
            error={edit.error && failureMessage(edit.error)}
            options={UNIT_OPTIONS}
            value={units}
            onChange={(chosen) => edit.mutate({ units: chosen })}
          />
        </View>
      </RowGroup>
      {naming && <NameSheet onClose={() => setNaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ units: { paddingVertical: space.md } });
