import { FieldGroup } from '../../components/form/FieldGroup';
import { useTranslation } from '../../i18n/translation';
import { ServiceField, type ServiceFormProps } from './ServiceField';

export function TravelBanForm({ form }: ServiceFormProps) {
  const { t } = useTranslation();
  const field = { form, service: 'travelBan' } as const;
  return (
    <>
      <FieldGroup title={t('group.travelBan.who')}>
        <ServiceField {...field} name="fullName" />
        <ServiceField {...field} name="motherName" />
        <ServiceField {...field} name="dateOfBirth" />
      </FieldGroup>
      <FieldGroup title={t('group.travelBan.papers')}>
        <ServiceField {...field} name="nationalId" />
        <ServiceField {...field} name="passportNumber" />
      </FieldGroup>
      <FieldGroup title={t('group.travelBan.what')}>
        <ServiceField {...field} name="countryOfResidence" />
        <ServiceField {...field} name="reason" />
      </FieldGroup>
    </>
  );
}
