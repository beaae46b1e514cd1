import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** A form checked by a schema of rules/forms. */
export const useSchemaForm = (schema, options) =>
  useForm({ resolver: yupResolver(schema), ...options });
