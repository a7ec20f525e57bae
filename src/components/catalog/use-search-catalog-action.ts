import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { useOpenTab } from '@/hooks/use-open-tab';

/** The props of a button that opens the Catalog tab, such as an empty state's action. */
export function useSearchCatalogAction(): ButtonProps {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return { label: t('catalog.searchAction'), icon: 'search', onPress: () => openTab('Catalog') };
}
