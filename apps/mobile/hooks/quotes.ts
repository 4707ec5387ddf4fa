import type { Order, OrderType, Quote, QuoteOption, QuotePayload } from '@frp/core';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/services/api';

const KEY = ['quotes'];
/** Long enough for a screen to pick up a quote that was asked for on the way to it. */
const UNWATCHED_MS = 15_000;

type Totals = Partial<Record<string, number>>;

interface HeldQuote {
  quote: Quote;
  /** For each option whose price has moved, the price that was shown before. */
  earlierTotals: Totals;
  /** The id of the quote for the same inputs that ran out before this one. */
  replaces?: string;
}

export const optionKey = (choice: QuoteOption | Order): string =>
  choice.parcelSize ?? choice.vehicleType;

function earlierTotalsOf(quote: Quote, replaced: HeldQuote | undefined): Totals {
  const totals = { ...replaced?.earlierTotals };
  for (const old of replaced?.quote.options ?? []) {
    const now = quote.options.find((option) => optionKey(option) === optionKey(old));
    if (now?.totalCentavos !== old.totalCentavos) totals[optionKey(old)] = old.totalCentavos;
  }
  return totals;
}

/** Keyed by its inputs, so a late answer for other inputs has nowhere to show. */
const quoteQuery = (payload: QuotePayload | null): UseQueryOptions<HeldQuote> =>
  queryOptions<HeldQuote>({
    queryKey: [...KEY, payload?.type, payload],
    queryFn: payload
      ? async ({ client, queryKey }) => {
          const quote = await api.post<Quote>('/quotes', payload);
          const old = client.getQueryData<HeldQuote>(queryKey);
          return { quote, earlierTotals: earlierTotalsOf(quote, old), replaces: old?.quote.id };
        }
      : skipToken,
    staleTime: ({ state }) => (state.data?.quote.validForS ?? 0) * 1000,
    gcTime: UNWATCHED_MS,
  });

/**
 * Settles once the request has left. Change the screen only then: drawing holds the thread, so a
 * request that waited for it would not be travelling in the meantime.
 */
export function askAhead(client: QueryClient, payload: QuotePayload | null): Promise<void> {
  if (payload) void client.prefetchQuery(quoteQuery(payload));
  return new Promise((resolve) => setTimeout(resolve));
}

/** The server no longer honours what is held, so every price on show is asked for again. */
export const renewQuotes = (client: QueryClient): void =>
  void client.invalidateQueries({ queryKey: KEY });

/** A quote makes one order, so the same trip again needs a new one. */
export const forgetQuotes = (client: QueryClient, type: OrderType): void =>
  client.removeQueries({ queryKey: [...KEY, type] });

/** Its quote is only ever live, and for the present inputs. */
export interface Quoting extends Partial<HeldQuote> {
  /** On the phone's own clock, which need not agree with the server's. */
  heldUntil?: number;
  loading: boolean;
  failure?: Error;
  retry: () => void;
}

/** Prices the payload, and again whenever the price runs out. */
export function useQuote(payload: QuotePayload | null): Quoting {
  const { data, dataUpdatedAt, error, isStale, isFetching, refetch } = useQuery(
    quoteQuery(payload),
  );
  const ranOut = !!data && isStale && !isFetching && !error;
  useEffect(() => {
    if (ranOut) void refetch({ cancelRefetch: false });
  }, [ranOut, refetch]);

  const live = isStale || error ? undefined : data;
  const failure = isFetching ? undefined : (error ?? undefined);
  return {
    ...live,
    heldUntil: live && dataUpdatedAt + live.quote.validForS * 1000,
    loading: !!payload && !live && !failure,
    failure,
    retry: () => void refetch(),
  };
}
