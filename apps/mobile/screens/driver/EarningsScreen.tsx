import type { EarnedJob } from '@frp/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EarningsFigure } from '@/components/driver/EarningsFigure';
import { orderIcon } from '@/components/orders/icons';
import { ListRow, PagedList, Screen } from '@/components/ui';
import { useEarnings } from '@/hooks/driver';
import { useUser } from '@/hooks/session';
import { EARNINGS_WORDS as WORDS } from '@/strings/driver';
import { space } from '@/theme';

function JobRow({ job }: { job: EarnedJob }): ReactElement {
  const { vehicleType } = useUser();
  return (
    <ListRow
      icon={orderIcon(job.type, vehicleType)}
      title={WORDS.jobTitle(job)}
      subtitle={WORDS.jobCaption(job)}
      onPress={() => router.push(`/driver/job/${job.orderId}`)}
      chevron
    />
  );
}

export function EarningsScreen(): ReactElement {
  const query = useEarnings();
  const totals = (
    <View style={styles.totals}>
      <EarningsFigure period="today" style={styles.figure} />
      <EarningsFigure period="total" style={styles.figure} />
    </View>
  );
  return (
    <Screen large title={WORDS.title} scroll={false}>
      <PagedList<EarnedJob>
        query={query}
        header={totals}
        keyOf={(job) => job.orderId}
        renderItem={(job) => <JobRow job={job} />}
        empty={{
          icon: 'account-balance-wallet',
          title: WORDS.emptyTitle,
          message: WORDS.emptyBody,
        }}
        contentStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, marginBottom: space.md },
  figure: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
