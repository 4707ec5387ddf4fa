import { accept, nested, parcelDescription, RecipientPayload, refuse, underField } from '@frp/core';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAppStore } from '@/store';
import { choicesChanged, type ParcelDetails } from '@/store/booking';
import { readerResolver } from './form';

export type ParcelForm = UseFormReturn<ParcelDetails, unknown, ParcelDetails>;

const resolver = readerResolver<ParcelDetails, ParcelDetails>((typed) => {
  const recipient = nested(RecipientPayload)(typed.recipient);
  const description = parcelDescription(typed.description);
  if (recipient.ok && description.ok) {
    return accept({ recipient: { ...recipient.value }, description: description.value });
  }
  return refuse({
    ...(!recipient.ok && underField('recipient', recipient.error)),
    ...(!description.ok && { description: description.error }),
  });
});

/** The recipient and the contents. Every keystroke is stored, so a restart loses nothing. */
export function useParcelForm(): ParcelForm {
  const store = useAppStore();
  const form = useForm({ resolver, defaultValues: store.getState().booking.parcelDetails });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: { recipient, description } }) {
          // A copy, since the store freezes what it is given and the form goes on changing its own.
          const parcelDetails = { recipient: { ...recipient }, description };
          store.dispatch(choicesChanged({ parcelDetails }));
        },
      }),
    [store, subscribe],
  );
  return form;
}
