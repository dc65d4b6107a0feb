import { services } from '@complaints/contracts';

import { Page } from '../../components/Page';
import { useWords } from '../../i18n/words';
import { ServiceCard } from './ServiceCard';

export function ServicesScreen() {
  return (
    <Page title={useWords().t('filing.title')} readOnly>
      {services.map((service) => (
        <ServiceCard key={service} service={service} />
      ))}
    </Page>
  );
}
