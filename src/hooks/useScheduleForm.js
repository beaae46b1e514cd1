import { useSelected } from '../contexts/LegroomContext';
import { scheduleSchema } from '../rules/forms';
import { useSchemaForm } from './useSchemaForm';

export function useScheduleForm() {
  const settings = useSelected((state) => state.settings);
  const { startTime, endTime, workDays, cadenceMinutes } = settings;
  return useSchemaForm(scheduleSchema, {
    defaultValues: { startTime, endTime, workDays, cadenceMinutes },
    context: settings,
  });
}
