import { mergeProductValues } from './mergeProductValues';
import type { ProductFormValues, VariantFormValues } from './productFormSchema';

const small = { variantId: 's', name: 'S', sku: 'GLV-S', unitCost: '14.50', stockLevels: [] };
const medium = { ...small, variantId: 'm', name: 'M', sku: 'GLV-M' };
const large = { ...small, variantId: 'l', name: 'L', sku: 'GLV-L' };
const base = {
  name: 'Gloves',
  unit: 'box',
  categoryId: '',
  defaultVendorId: '',
  version: 1,
  variants: [small, medium],
};

function mergeChanges(local: Partial<ProductFormValues>, remote: Partial<ProductFormValues>) {
  return mergeProductValues({
    base,
    local: { ...base, ...local },
    remote: { ...base, version: 2, ...remote },
  });
}

const mergeVariants = (local: VariantFormValues[], remote: VariantFormValues[]) =>
  mergeChanges({ variants: local }, { variants: remote }).variants;

it('combines edits to different fields', () => {
  expect(mergeChanges({ name: 'Exam gloves' }, { unit: 'case' })).toEqual({
    ...base,
    name: 'Exam gloves',
    unit: 'case',
    version: 2,
  });
});

it('prefers the local edit of a field that both sides changed', () => {
  expect(mergeChanges({ name: 'Local' }, { name: 'Remote' }).name).toBe('Local');
});

it('keeps the variants that each side added', () => {
  const unsaved = { ...small, variantId: undefined, sku: 'GLV-XS' };

  expect(mergeVariants([small, medium, unsaved], [small, medium, large])).toEqual([
    small,
    medium,
    unsaved,
    large,
  ]);
});

it('keeps a local removal', () => {
  expect(mergeVariants([small], [small, medium])).toEqual([small]);
});

it('applies the remote removal of an unedited variant', () => {
  expect(mergeVariants([small, medium], [small])).toEqual([small]);
});

it('keeps an edited variant that was removed remotely', () => {
  const edited = { ...medium, unitCost: '15' };

  expect(mergeVariants([small, edited], [small])).toEqual([small, edited]);
});

it('never leaves the product without a variant', () => {
  expect(mergeVariants([small], [medium])).toEqual([small]);
});
