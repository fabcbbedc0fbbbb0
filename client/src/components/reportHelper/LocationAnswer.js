import { useDescribeArea } from "../reports/useDescribeArea";
import OptionList from "../shared/OptionList";

const LocationAnswer = ({ cleaning, ...listProps }) => {
  const describeArea = useDescribeArea();
  const options = [...cleaning.areas, { id: null, name: null }].map(({ id, name }) => ({
    value: id,
    label: describeArea(name),
  }));
  return <OptionList {...listProps} options={options} />;
};

export default LocationAnswer;
