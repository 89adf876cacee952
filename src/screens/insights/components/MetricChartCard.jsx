import ChartHeader from '../../../components/charts/ChartHeader';
import DailyChart from '../../../components/charts/DailyChart';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import MissingDataCard from './MissingDataCard';

const MetricChartCard = ({ definition, dates, metric, includesToday }) => {
  const { icon, chart, chartTitle, formatDetail, todayNote, emptyAction } =
    definition;

  if (metric.average === null) {
    return (
      <MissingDataCard
        title={chart.name}
        icon={icon}
        tone={chart.tone}
        action={emptyAction}
      />
    );
  }
  return (
    <Card className="gap-3 p-4">
      <ChartHeader title={chartTitle} detail={formatDetail(metric)} />
      <DailyChart definition={chart} dates={dates} values={metric.values} />
      {includesToday && todayNote && <Caption>{todayNote}</Caption>}
    </Card>
  );
};

export default MetricChartCard;
