import { INPUT_WORDS, type City, type FareTable } from '@frp/core';
import Link from 'next/link';
import { useRouter } from 'next/navigation';
import { useMemo, useState, type FormEvent, type ReactNode } from 'react';
import { useAddCity } from '@/lib/api/cities';
import { cityNamed, idFromName } from '@/lib/cities/city-id';
import { parseOutline } from '@/lib/cities/fields';
import { BLANK_CITY, NEW_CITY_RULES, START_WITH, toNewCity } from '@/lib/cities/new-city';
import { useEdit } from '@/lib/editing/use-edit';
import { ROUTES } from '@/lib/routes';
import { CITIES } from '@/lib/strings/cities';
import { EDITING } from '@/lib/strings/editing';
import { EditField } from '../editing/EditField';
import { SIDE_BY_SIDE } from '../editing/EditForm';
import { Button, buttonClass } from '../ui/Button';
import { Card } from '../ui/Card';
import { Select } from '../ui/Field';
import { FailureNotice, Notice } from '../ui/Notice';
import { useToast } from '../ui/Toasts';
import { OutlineCard } from './OutlineCard';
import { OutlinePicker } from './OutlinePicker';
import { TIME_ZONES, TimeZones } from './TimeZones';

export function NewCityForm({
  cities,
  tables,
}: {
  cities: City[];
  tables: FareTable[];
}): ReactNode {
  const edit = useEdit('new city', NEW_CITY_RULES, BLANK_CITY);
  const add = useAddCity();
  const [toast, router] = [useToast(), useRouter()];
  const [tried, setTried] = useState(false);
  const [townName, setTownName] = useState('');

  const { name, outline: json } = edit.values;
  const outline = useMemo(() => (json ? parseOutline(json) : undefined), [json]);
  const existing = add.isPending || add.isSuccess ? undefined : cityNamed(name, cities);
  const unnamed = tried && edit.text('name') === '' ? INPUT_WORDS.required : undefined;

  const submit = (event: FormEvent): void => {
    event.preventDefault();
    edit.leaveField();
    setTried(true);
    if (!name || !outline || existing || Object.keys(edit.errors).length > 0) return;
    const city = toNewCity(edit.values, cities, tables);
    add.mutate(city, {
      onSuccess: () => {
        toast(CITIES.added(city.name));
        edit.discard();
        router.replace(ROUTES.city(city.id));
      },
    });
  };

  // A town names the city, unless the administrator has named it otherwise.
  const nameAfter = (town: string): void => {
    if (name === '' || name === townName) edit.type('name', town);
    setTownName(town);
  };

  return (
    <form noValidate onSubmit={submit} className={`${SIDE_BY_SIDE} xl:grid-rows-[auto_1fr]`}>
      <Card title={CITIES.outline}>
        <OutlinePicker
          onChange={(picked) => edit.type('outline', picked ? JSON.stringify(picked) : '')}
          onTown={nameAfter}
        />
      </Card>
      <div className="min-w-0 xl:row-span-2">
        <OutlineCard outline={outline} others={cities} />
      </div>
      <Card title={CITIES.newDetails}>
        <EditField
          edit={edit}
          name="name"
          highlighted={false}
          hint={name ? CITIES.idHint(idFromName(name)) : undefined}
          error={
            existing
              ? CITIES.exists(existing.name)
              : (edit.shownError('name') ?? (add.isSuccess ? undefined : unnamed))
          }
        />
        {existing && (
          <Link href={ROUTES.city(existing.id)} className={buttonClass('tonal')}>
            {CITIES.openExisting(existing.name)}
          </Link>
        )}
        <EditField
          edit={edit}
          name="timeZone"
          list={TIME_ZONES}
          highlighted={false}
          hint={undefined}
        />
        <TimeZones />
        <Select
          label={CITIES.startWith}
          value={edit.values.startWith}
          onChange={(event) => edit.type('startWith', event.target.value)}
        >
          <option value={START_WITH.startingRates}>{CITIES.startingRates}</option>
          {cities.map((city) => (
            <option key={city.id} value={city.id}>
              {CITIES.copyOf(city.name)}
            </option>
          ))}
          <option value={START_WITH.noFares}>{CITIES.noFares}</option>
        </Select>
        {tried && !outline && !add.isSuccess && (
          <Notice tone="danger">{CITIES.outlineMissing}</Notice>
        )}
        {!existing && <FailureNotice error={add.error} />}
        <div className="flex flex-wrap gap-3 *:grow">
          <Link href={ROUTES.cities} onClick={edit.discard} className={buttonClass('plain')}>
            {EDITING.discard}
          </Link>
          <Button type="submit" look="primary" busy={add.isPending || add.isSuccess}>
            {CITIES.add}
          </Button>
        </div>
      </Card>
    </form>
  );
}
