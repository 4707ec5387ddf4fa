import { COUNTRY, type MenuCategory, type MenuItem } from '@frp/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chips, FieldError, FormField, SubmitButton, SwitchRow, Text } from '@/components/ui';
import { readerResolver, useSubmitForm } from '@/hooks/form';
import { useDeleteItem, useSaveItem } from '@/hooks/ownMenu';
import { EDITOR_WORDS as WORDS } from '@/strings/partner';
import { space } from '@/theme';
import { DeleteButton } from './DeleteButton';
import { EditorPage } from './EditorPage';
import { itemValues, readItem } from './itemValues';
import { PhotoField } from './PhotoField';

interface ItemEditorProps {
  /** Left out for a new item. */
  item?: MenuItem;
  categoryId: string;
  categories: MenuCategory[];
  onClose: () => void;
}

function DeleteItem({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactElement {
  return (
    <DeleteButton
      label={WORDS.deleteItem}
      name={item.name}
      consequence={WORDS.itemStays}
      deletion={useDeleteItem(item.id)}
      onDeleted={onClose}
    />
  );
}

export function ItemEditor({
  item,
  categoryId,
  categories,
  onClose,
}: ItemEditorProps): ReactElement {
  const save = useSaveItem(item?.id);
  const form = useSubmitForm(readerResolver(readItem), itemValues(categoryId, item), (edit) =>
    save.mutateAsync(edit).then(onClose),
  );
  const { control } = form;
  return (
    <EditorPage
      title={item ? WORDS.editItem : WORDS.newItem}
      edited={form.formState.isDirty}
      footer={<SubmitButton form={form} label={WORDS.saveItem} />}
      onClose={onClose}
    >
      <FormField control={control} name="name" label={WORDS.itemName} autoCapitalize="words" />
      <FormField
        control={control}
        name="price"
        label={WORDS.price}
        prefix={COUNTRY.currencySymbol}
        inputMode="decimal"
      />
      <FormField multiline control={control} name="description" label={WORDS.description} />
      <Controller
        control={control}
        name="categoryId"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <View style={styles.field}>
            <Text variant="label">{WORDS.category}</Text>
            <Chips
              label={WORDS.category}
              options={categories.map(({ id, name }) => ({ value: id, label: name }))}
              value={value}
              onChange={onChange}
            />
            {!!error?.message && <FieldError message={error.message} />}
          </View>
        )}
      />
      <Controller
        control={control}
        name="photo"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <PhotoField
            shape="thumb"
            savedUrl={item?.photoUrl}
            value={value}
            onChange={onChange}
            error={error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="available"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            label={WORDS.available}
            caption={WORDS.availableHint}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {item && <DeleteItem item={item} onClose={onClose} />}
    </EditorPage>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
