import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { ImportColumn, ImportField, ImportFieldOption, ImportResponse } from '@/api/generated';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import type { Option } from '@/components/ui/option-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { assignColumn, type ColumnMapping, findColumnField } from '@/lib/import-mapping';
import { joinParts } from '@/lib/text';

const IGNORED = 'ignored';

function getColumnName(t: TFunction, { header, index }: ImportColumn): string {
  return header || t('imports.mapping.unnamedColumn', { columnNumber: index + 1 });
}

function describeSamples(t: TFunction, { sampleValues }: ImportColumn): string {
  return joinParts(...sampleValues) || t('imports.mapping.noSamples');
}

function createFieldOptions(
  t: TFunction,
  job: ImportResponse,
  mapping: ColumnMapping,
): Option<ImportField | typeof IGNORED>[] {
  const fieldOptions = job.fields.map(({ field, label }) => {
    const column = job.layout.columns.find(({ index }) => index === mapping[field]);
    const description = column && t('imports.mapping.readFrom', { header: getColumnName(t, column) });
    return { value: field, label, description };
  });
  return [{ value: IGNORED, label: t('imports.mapping.ignored') }, ...fieldOptions];
}

interface ColumnRowProps {
  column: ImportColumn;
  field: ImportFieldOption | undefined;
  onPress: () => void;
}

function ColumnRow({ column, field, onPress }: ColumnRowProps) {
  const { t } = useTranslation();
  const name = getColumnName(t, column);
  const samples = describeSamples(t, column);
  const fieldLabel = field?.label ?? t('imports.mapping.ignored');
  const color = field ? 'on-accent' : 'muted';

  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${fieldLabel}`}
      accessibilityHint={samples}
      onPress={onPress}
      className="gap-0.5 py-3 active:opacity-60"
    >
      <View className="flex-row items-center gap-3">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <View
          className={twJoin(
            'max-w-[60%] flex-row items-center gap-0.5 rounded-2xl py-1.5 pe-2 ps-3',
            field ? 'bg-accent' : 'bg-fill',
          )}
        >
          <Text variant="label" tone={color} className="shrink">
            {fieldLabel}
          </Text>
          <Icon name="chevronDown" size={16} color={color} />
        </View>
      </View>
      <Text variant="caption" numberOfLines={1}>
        {samples}
      </Text>
    </Pressable>
  );
}

interface ColumnListProps {
  job: ImportResponse;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** The file's columns with their sample values. Pressing one opens the choice of its field. */
export function ColumnList({ job, mapping, onChange }: ColumnListProps) {
  const { t } = useTranslation();
  const { columns } = job.layout;
  const sheet = useDisclosure();
  const [selectedColumn, setSelectedColumn] = useState(columns[0]);

  function selectColumn(column: ImportColumn): void {
    setSelectedColumn(column);
    sheet.open();
  }

  return (
    <>
      <View>
        <SectionTitle
          title={t('imports.mapping.matched', {
            count: Object.keys(mapping).length,
            columnCount: columns.length,
          })}
        />
        <Text variant="caption">{t('imports.mapping.hint')}</Text>
      </View>
      <RowGroup>
        {columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            field={findColumnField(job, mapping, column.index)}
            onPress={() => selectColumn(column)}
          />
        ))}
      </RowGroup>
      {selectedColumn && (
        <OptionSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title={t('imports.mapping.chooseField', { header: getColumnName(t, selectedColumn) })}
          description={describeSamples(t, selectedColumn)}
          options={createFieldOptions(t, job, mapping)}
          value={findColumnField(job, mapping, selectedColumn.index)?.field ?? IGNORED}
          onChange={(value) =>
            onChange(assignColumn(mapping, selectedColumn.index, value === IGNORED ? null : value))
          }
        />
      )}
    </>
  );
}
