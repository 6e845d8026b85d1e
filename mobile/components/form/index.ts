export { ClashNotice } from './ClashNotice';
export { FormFailure } from './FormFailure';
export { FormField, type BoundFieldProps } from './FormField';
export { PhoneField } from './PhoneField';
export { useServerForm } from './useServerForm';
