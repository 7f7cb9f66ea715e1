import { Text } from '../../widgets/Text';
import { AttachmentList } from '../attachments/AttachmentList';

/** The files and text that came with a status change, stored or queued. */
export const EventContent = ({ event: { attachments, reason, note }, thumbnailSize }) => (
  <>
    <AttachmentList attachments={attachments} thumbnailSize={thumbnailSize} />
    {Boolean(reason) && <Text selectable>{reason}</Text>}
    {Boolean(note) && <Text selectable>{note}</Text>}
  </>
);
