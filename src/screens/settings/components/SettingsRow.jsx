import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';

const SettingsRow = ({ icon, ...rowProps }) => (
  <ListRow leading={<IconDisc icon={icon} size="small" />} {...rowProps} />
);

export default SettingsRow;
