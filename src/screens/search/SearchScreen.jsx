import DetailLayout from '../../components/layout/DetailLayout';

const SearchScreen = () => <DetailLayout title="Search" />;

export default SearchScreen;
