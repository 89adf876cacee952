import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import EmptyState from '../../components/common/EmptyState';
import Page from '../../components/layout/Page';
import PageScrollView from '../../components/layout/PageScrollView';
import TabHeader from '../../components/layout/TabHeader';
import { ROUTES } from '../../constants/routes';
import { useToday } from '../../hooks/useClock';
import { useSelector } from '../../hooks/useSelector';
import { selectInsights } from '../../selectors/insightSelectors';
import { formatDateRange } from '../../utils/dateFormat';
import FirstComparison from './components/FirstComparison';
import MetricChartCard from './components/MetricChartCard';
import MetricTile from './components/MetricTile';
import MoreComparisonsSection from './components/MoreComparisonsSection';
import PeriodControl from './components/PeriodControl';
import { METRIC_DEFINITIONS } from './metricDefinitions';

const EMPTY_CURRENT_PERIOD_TEXT = {
  title: 'Patterns take a few days',
  message:
    'Log a little as you go, and this page will show what seems to help.',
};
const EMPTY_PAST_PERIOD_TEXT = {
  title: 'A quiet stretch',
  message: 'Nothing was logged on these days, and that is fine.',
};

const InsightsScreen = () => {
  const navigation = useNavigation();
  const today = useToday();
  const [period, setPeriod] = useState({ dayCount: 7, offset: 0 });
  const { dates, metrics, comparisons } = useSelector(
    selectInsights,
    period.dayCount,
    period.offset,
  );
  const includesToday = period.offset === 0;
  const hasData = Object.values(metrics).some(
    ({ average }) => average !== null,
  );

  return (
    <Page>
      <PageScrollView>
        <TabHeader
          title="Insights"
          subtitle={formatDateRange(dates[0], dates[dates.length - 1], today)}
          iconAction={{
            label: 'Appointment summary',
            icon: faArrowUpFromBracket,
            onPress: () => navigation.navigate(ROUTES.appointmentSummary),
          }}
        />
        <PeriodControl value={period} onChange={setPeriod} />
        {hasData ? (
          <>
            <View className="-m-1.5 flex-row flex-wrap">
              {METRIC_DEFINITIONS.map(definition => (
                <MetricTile
                  key={definition.key}
                  definition={definition}
                  average={metrics[definition.key].average}
                />
              ))}
            </View>
            <FirstComparison comparison={comparisons[0]} metrics={metrics} />
          </>
        ) : (
          <EmptyState
            icon={faChartSimple}
            tone="violet"
            {...(includesToday
              ? EMPTY_CURRENT_PERIOD_TEXT
              : EMPTY_PAST_PERIOD_TEXT)}
          />
        )}
        {METRIC_DEFINITIONS.map(definition => (
          <MetricChartCard
            key={definition.key}
            definition={definition}
            dates={dates}
            metric={metrics[definition.key]}
            includesToday={includesToday}
          />
        ))}
        <MoreComparisonsSection comparisons={comparisons.slice(1)} />
      </PageScrollView>
    </Page>
  );
};

export default InsightsScreen;
