import type {Feedback} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {useFacilityTime} from '../../shared/hooks/useFacilityTime';
import type {Tone} from '../../styles';
import Card from '../common/Card';
import CardTitle from '../common/CardTitle';
import Notice from '../common/Notice';
import StatusChip from '../common/StatusChip';
import Text from '../common/Text';

const TONES: Record<Feedback['status'], Tone> = {
  submitted: 'good',
  in_review: 'underWay',
  closed: 'done',
};

export default function FeedbackCard({feedback}: {feedback: Feedback}) {
  const {t} = useTranslation();
  const {type, subject, body, status, adminReply} = feedback;
  const {facilityName, time} = useFacilityTime(
    feedback.facilityId,
    feedback.createdAt,
  );
  return (
    <Card>
      <CardTitle title={subject}>
        <StatusChip
          tone={TONES[status]}
          label={t(`feedback.statuses.${status}`)}
        />
      </CardTitle>
      <Text variant="meta">
        {[t(`feedback.types.${type}`), facilityName, time].join(' · ')}
      </Text>
      <Text selectable>{body}</Text>
      <Notice
        icon="reply"
        text={adminReply && t('feedback.reply', {text: adminReply})}
      />
    </Card>
  );
}
