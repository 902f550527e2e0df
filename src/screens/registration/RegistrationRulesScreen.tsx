import {
  MAX_TURNS,
  turnBasis,
  type RegistrationRules,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BelowFold,
  Button,
  ChipsField,
  FormScreen,
  Note,
  NumberField,
  RecordScreen,
  Text,
} from '../../components';
import { TurnFields } from '../../components/registration/TurnFields';
import {
  useRegistrationRules,
  useRulesForm,
  type RulesForm,
} from '../../hooks/registration/useRegistrationRules';
import { useInstitution } from '../../hooks/registry/useInstitution';

function Turns({ form }: { form: RulesForm }): ReactElement {
  const { t } = useTranslation();
  const zone = useInstitution().data?.timeZone;
  return (
    <>
      {form.sizes.error && (
        <Note tone="waiting">{t('registration.turns.uncounted')}</Note>
      )}
      <BelowFold inSight={2}>
        {form.rows.map(({ id }, index) => (
          <TurnFields key={id} form={form} index={index} />
        ))}
      </BelowFold>
      <Text variant="caption">
        {form.rows.length > 0
          ? t('registration.turns.hint', { zone })
          : t('registration.turns.none')}
      </Text>
      <Button
        variant="outline"
        icon="add"
        label={t('registration.turns.add')}
        disabled={form.rows.length >= MAX_TURNS}
        onPress={form.add}
      />
    </>
  );
}

function RulesEditor({ rules }: { rules: RegistrationRules }): ReactElement {
  const { t } = useTranslation();
  const form = useRulesForm(rules);
  return (
    <FormScreen
      form={form}
      context={t('registry.termNamed', { name: rules.termName })}
      below={<Turns form={form} />}
    >
      <NumberField
        optional
        control={form.control}
        name="creditLimit"
        label={t('registration.log.fields.creditLimit')}
        hint={t('registration.limit.hint')}
      />
      <ChipsField
        control={form.control}
        name="turnBasis"
        label={t('registration.log.fields.turnBasis')}
        options={turnBasis.options.map(value => ({
          value,
          label: t(`registration.log.values.turnBasis.${value}`),
        }))}
      />
    </FormScreen>
  );
}

export function RegistrationRulesScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useRegistrationRules(id)}>
      {rules => <RulesEditor rules={rules} />}
    </RecordScreen>
  );
}
