import {
  COUNTRY,
  NO_VERSION,
  STARTING_RATES,
  type City,
  type FareTable,
  type Rates,
  type VehicleType,
} from '@frp/core';
import type { ReactNode } from 'react';
import { tableChangesPath, useSaveFareTable } from '@/lib/api/fares';
import { differences, type Difference } from '@/lib/editing/draft';
import { useEdit } from '@/lib/editing/use-edit';
import {
  carriesGoods,
  RATE_RULES,
  toRateFields,
  toRates,
  type RateFields,
} from '@/lib/fares/fields';
import { samplesForRates } from '@/lib/fares/samples';
import { VEHICLES } from '@/lib/strings/common';
import { FARES } from '@/lib/strings/fares';
import { EditField, FieldGroup } from '../editing/EditField';
import { EditForm } from '../editing/EditForm';
import { History } from '../editing/History';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { PricePreview } from './PricePreview';

interface RatesEditorProps {
  draftKey: string;
  city: City;
  vehicleType: VehicleType;
  table?: FareTable;
}

const describe = (before: Rates | null, after: Rates): Difference[] =>
  differences(RATE_RULES, before && toRateFields(before), toRateFields(after));

export function RatesEditor({ draftKey, city, vehicleType, table }: RatesEditorProps): ReactNode {
  const key = { city: city.id, vehicleType };
  const edit = useEdit(draftKey, RATE_RULES, toRateFields(table ?? STARTING_RATES[vehicleType]));
  const save = useSaveFareTable(key);
  const speeds = city.speeds[vehicleType];
  const comparison = {
    vehicleType,
    now: table && { rates: table, speeds },
    next: { rates: toRates(edit.values), speeds },
    samples: samplesForRates(vehicleType),
  };

  const group = (legend: string, ...names: (keyof RateFields)[]): ReactNode => (
    <FieldGroup legend={legend}>
      {names.map((name) => (
        <EditField
          key={name}
          edit={edit}
          name={name}
          inputMode="decimal"
          before={COUNTRY.currencySymbol}
        />
      ))}
    </FieldGroup>
  );

  return (
    <>
      {!table && (
        <Notice tone="caution" title={FARES.noTableTitle(VEHICLES[vehicleType])}>
          {FARES.noTableLead}
        </Notice>
      )}
      <EditForm
        edit={edit}
        save={save}
        payload={(values) => ({ ...toRates(values), version: table?.version ?? NO_VERSION })}
        historyPath={tableChangesPath(key)}
        createLabel={table ? undefined : FARES.offer}
      >
        <Card title={FARES.ratesTitle(VEHICLES[vehicleType])} lead={FARES.ratesLead}>
          {group(FARES.rides, 'base', 'min', 'perKm', 'perMin')}
          {carriesGoods(vehicleType) && group(FARES.parcels, 'document', 'small')}
          {carriesGoods(vehicleType) && group(FARES.food, 'foodBase')}
        </Card>
        <PricePreview comparisons={[comparison]} partial={Object.keys(edit.errors).length > 0} />
      </EditForm>
      <History path={tableChangesPath(key)} describe={describe} />
    </>
  );
}
