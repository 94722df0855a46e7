import { EntryRoute } from '../../components/entries/EntryRoute';
import { WeatherForm } from '../../components/weather/WeatherForm';

export default function WeatherEntryRoute() {
  return <EntryRoute kind="weather" renderForm={(props) => <WeatherForm {...props} />} />;
}
