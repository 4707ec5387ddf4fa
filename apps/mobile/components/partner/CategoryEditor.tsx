import { CategoryPayload } from '@frp/core';
import type { ReactElement } from 'react';
import { FormField, SubmitButton } from '@/components/ui';
import { payloadResolver, useSubmitForm } from '@/hooks/form';
import { useDeleteCategory, useSaveCategory } from '@/hooks/ownMenu';
import type { MenuSection } from '@/services/food/sections';
import { EDITOR_WORDS as WORDS } from '@/strings/partner';
import { DeleteButton } from './DeleteButton';
import { EditorPage } from './EditorPage';

interface CategoryEditorProps {
  /** Left out for a new category. */
  section?: MenuSection;
  onClose: () => void;
}

function DeleteCategory({ section, onClose }: Required<CategoryEditorProps>): ReactElement {
  return (
    <DeleteButton
      label={WORDS.deleteCategory}
      name={section.category.name}
      consequence={WORDS.categoryTakes(section.data.length)}
      deletion={useDeleteCategory(section.category.id)}
      onDeleted={onClose}
    />
  );
}

export function CategoryEditor({ section, onClose }: CategoryEditorProps): ReactElement {
  const save = useSaveCategory(section?.category.id);
  const form = useSubmitForm(
    payloadResolver<{ name: string }, CategoryPayload>(CategoryPayload),
    { name: section?.category.name ?? '' },
    (category) => save.mutateAsync(category).then(onClose),
  );
  return (
    <EditorPage
      title={section ? WORDS.editCategory : WORDS.newCategory}
      edited={form.formState.isDirty}
      footer={<SubmitButton form={form} label={WORDS.saveCategory} />}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={WORDS.categoryName}
        autoFocus={!section}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      {section && <DeleteCategory section={section} onClose={onClose} />}
    </EditorPage>
  );
}
