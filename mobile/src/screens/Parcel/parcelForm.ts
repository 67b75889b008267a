import { zodResolver } from '@hookform/resolvers/zod';
import {
  createParsedTextSchema,
  formatPhone,
  parcelSchema,
  parseWeightKg,
  type Parcel,
} from '@wantaem/domain';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useFormat } from '../../i18n';

const weightTextSchema = createParsedTextSchema(parseWeightKg).pipe(parcelSchema.shape.weightKg);
const parcelFormSchema = parcelSchema.omit({ scope: true }).extend({ weightKg: weightTextSchema });

export type ParcelForm = UseFormReturn<
  z.input<typeof parcelFormSchema>,
  unknown,
  z.output<typeof parcelFormSchema>
>;

export function useParcelForm(template?: Parcel | null): ParcelForm {
  const { formatNumber } = useFormat();
  return useForm({
    resolver: zodResolver(parcelFormSchema),
    mode: 'onTouched',
    defaultValues: template
      ? {
          size: template.size,
          weightKg: formatNumber(template.weightKg),
          contents: template.contents,
          receiverName: template.receiverName,
          receiverPhone: formatPhone(template.receiverPhone),
        }
      : { size: 'M', weightKg: '', contents: '', receiverName: '', receiverPhone: '' },
  });
}

/** Undefined while the typed weight is empty or invalid. */
export function useWeightKg({ control }: ParcelForm): number | undefined {
  return weightTextSchema.safeParse(useWatch({ control, name: 'weightKg' })).data;
}
