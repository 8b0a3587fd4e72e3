import { Button } from '@/components/ui/Button';
import { useDeleteRecord, type DeleteOptions } from '@/hooks/editor/use-delete-record';

/** The last control of a record's form. It asks before it deletes. */
export function DeleteButton({ label, ...options }: DeleteOptions & { label: string }) {
  const { deleteRecord, isDeleting } = useDeleteRecord();
  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={label}
      loading={isDeleting}
      onPress={() => void deleteRecord(options)}
    />
  );
}
