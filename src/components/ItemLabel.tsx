import { AppText } from './ui';

/** An item's key and title as text runs, for use inside an `AppText` or a sheet's subtitle. */
export function ItemLabel({ itemKey, title }: { itemKey: string; title: string }) {
  return (
    <>
      <AppText variant="identifier" color="brand">
        {itemKey}
      </AppText>{' '}
      {title}
    </>
  );
}
