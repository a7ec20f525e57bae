import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRegionOptionsQuery } from '@/api/business-units';
import { FormSelectField } from '@/components/ui/form-select-field';
import { findOptionLabel, type Option } from '@/components/ui/option-row';
import { ReadOnlyField } from '@/components/ui/read-only-field';
import { SelectField } from '@/components/ui/select-field';
import { useOptionSearch } from '@/hooks/use-option-search';
import { getEmptyMenuMessage } from '@/lib/option-queries';
import { joinParts } from '@/lib/text';

import type { BusinessUnitForm } from './use-business-unit-form';

/** "America/Mexico_City" becomes "Mexico City". */
function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

function createTimeZoneOption(timeZone: string): Option {
  return { value: timeZone, label: getTimeZoneCity(timeZone), description: timeZone };
}

export function RegionFields({
  form,
  isCurrencyFixed,
}: {
  form: BusinessUnitForm;
  isCurrencyFixed: boolean;
}) {
  const { t } = useTranslation();
  const { control } = form;
  const countryField = useController({ control, name: 'country' }).field;
  const currencyField = useController({ control, name: 'currency' }).field;
  const timeZoneField = useController({ control, name: 'timeZone' }).field;

  const regionsQuery = useRegionOptionsQuery();
  const { countries = [], currencies = [] } = regionsQuery.data ?? {};
  const findCountry = (countryCode: string) => countries.find(({ code }) => code === countryCode);
  const emptyMessage = getEmptyMenuMessage(t, regionsQuery);

  const currencyOptions = currencies.map(({ code, name }) => ({ value: code, label: joinParts(code, name) }));
  const currencySearch = useOptionSearch(currencyOptions);
  const countrySearch = useOptionSearch(countries.map(({ code, name }) => ({ value: code, label: name })));
  const timeZoneSearch = useOptionSearch(
    findCountry(countryField.value)?.timeZones.map(createTimeZoneOption) ?? [],
  );

  function selectCountry(countryCode: string): void {
    const country = findCountry(countryCode);
    if (!country || countryCode === countryField.value) return;
    countryField.onChange(countryCode);
    timeZoneField.onChange(country.timeZones.length === 1 ? country.timeZones[0] : '');
    if (!isCurrencyFixed && country.currencies[0]) currencyField.onChange(country.currencies[0]);
  }

  const currencyLabel = findOptionLabel(currencyOptions, currencyField.value) ?? currencyField.value;
  return (
    <>
      <SelectField
        {...countrySearch}
        label={t('admin.units.country')}
        value={countryField.value}
        valueLabel={findCountry(countryField.value)?.name ?? countryField.value}
        onChange={selectCountry}
        emptyMessage={emptyMessage}
      />
      {isCurrencyFixed ? (
        <ReadOnlyField
          label={t('admin.units.currency')}
          value={currencyLabel}
          hint={t('admin.units.inUseHint')}
        />
      ) : (
        <FormSelectField
          {...currencySearch}
          control={control}
          name="currency"
          label={t('admin.units.currency')}
          valueLabel={currencyLabel}
          hint={t('admin.units.currencyHint')}
          emptyMessage={emptyMessage}
        />
      )}
      <FormSelectField
        {...timeZoneSearch}
        control={control}
        name="timeZone"
        label={t('admin.units.timeZone')}
        valueLabel={timeZoneField.value ? getTimeZoneCity(timeZoneField.value) : undefined}
        emptyMessage={emptyMessage}
      />
    </>
  );
}
