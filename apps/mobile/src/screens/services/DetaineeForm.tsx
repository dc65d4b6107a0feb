import { FieldGroup } from '../../components/form/FieldGroup';
import { useTranslation } from '../../i18n/translation';
import { ServiceField, type ServiceFormProps } from './ServiceField';

export function DetaineeForm({ form }: ServiceFormProps) {
  const { t } = useTranslation();
  const field = { form, service: 'detainee' } as const;
  return (
    <>
      <FieldGroup title={t('group.detainee.who')}>
        <ServiceField {...field} name="fullName" />
        <ServiceField {...field} name="motherName" />
        <ServiceField {...field} name="dateOfBirth" />
        <ServiceField {...field} name="relationship" />
      </FieldGroup>
      <FieldGroup title={t('group.detainee.what')}>
        <ServiceField {...field} name="detentionDate" />
        <ServiceField {...field} name="detentionPlace" />
        <ServiceField {...field} name="description" />
      </FieldGroup>
    </>
  );
}
