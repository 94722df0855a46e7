import { CalibrationForm } from '../components/casts/CalibrationForm';

export default function SinkRateRoute() {
  return <CalibrationForm />;
}
