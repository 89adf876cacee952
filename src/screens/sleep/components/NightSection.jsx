import { useState } from 'react';
import { useSelector } from '../../../hooks/useSelector';
import { selectSleepFormValues } from '../../../selectors/sleepSelectors';
import NightForm from './NightForm';

/** Shows the form of the default night, and after a save that of the saved night. */
const NightSection = () => {
  const [savedDate, setSavedDate] = useState();
  const formValues = useSelector(selectSleepFormValues, savedDate);

  return (
    <NightForm
      // The form resets on a new date, and when its log is edited elsewhere.
      key={JSON.stringify(formValues)}
      initialValues={formValues}
      onSaved={setSavedDate}
    />
  );
};

export default NightSection;
