import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {requestsApi} from '@api/requestsApi';
import IconButton from '@components/buttons/IconButton';
import LinkButton from '@components/buttons/LinkButton';
import CommentComposer from '@components/comments/CommentComposer';
import CommentList from '@components/comments/CommentList';
import Footer from '@components/layout/Footer';
import Header from '@components/layout/Header';
import QueryFallbackScreen from '@components/layout/QueryFallbackScreen';
import Screen from '@components/layout/Screen';
import ScrollContent from '@components/layout/ScrollContent';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useSheet} from '@hooks/useSheet';
import {joinDetails} from '@utils/text';
import ActionSheet from './detail/ActionSheet';
import ReadStatusList from './detail/ReadStatusList';
import ReassignSheets from './detail/ReassignSheets';
import RequestButtons, {hasRequestButtons} from './detail/RequestButtons';
import RequestNotices from './detail/RequestNotices';
import RequestTimeline from './detail/RequestTimeline';
import RequestValues from './detail/RequestValues';
import {useReadReceipt} from './detail/useReadReceipt';

const RequestDetailScreen = ({route}) => {
  const {t} = useTranslation();
  const {requestId} = route.params;
  const query = useCachedQuery(requestsApi.endpoints.getRequest, requestId);
  const sheet = useSheet();
  // The result of the user's last action on this screen; see `ActionSheet`.
  const [outcome, setOutcome] = useState(null);
  const [isComposing, setIsComposing] = useState(false);
  const scrollViewRef = useRef(null);
  const request = query.data;
  useReadReceipt(request);

  if (!request) {
    return (
      <QueryFallbackScreen title={t('approvals.detail.title')} query={query} />
    );
  }

  const canComment = request.allowedActions.includes('comment');
  const hasDecided = outcome !== null && outcome.action !== 'withdraw';
  const buttons = (hasDecided || hasRequestButtons(request)) && (
    <RequestButtons
      request={request}
      hasDecided={hasDecided}
      onAction={action =>
        sheet.openSheet('action', {action, step: request.currentStep})
      }
    />
  );
  const hasComposer = canComment && (isComposing || !buttons);
  const footer = hasComposer ? (
    <CommentComposer
      parentType="request"
      parentId={requestId}
      onSent={() => scrollViewRef.current?.scrollToEnd()}>
      {buttons}
    </CommentComposer>
  ) : (
    buttons && <Footer>{buttons}</Footer>
  );

  const reassignButton = request.allowedActions.includes('reassign') && (
    <IconButton
      icon={UserRoundPen}
      label={t('approvals.reassign.title')}
      onPress={() => sheet.openSheet('pendingSteps')}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={joinDetails([request.title, request.submitter.name])}
          actions={reassignButton}
        />
      }
      footer={footer}>
      <RequestNotices
        request={request}
        hasConflict={outcome?.hasConflict}
        onReassign={step => sheet.openSheet('newApprover', step)}
      />
      <ScrollContent ref={scrollViewRef} onRefresh={query.refetch}>
        <RequestValues request={request} />
        <RequestTimeline request={request} />
        <ReadStatusList readStatuses={request.readStatuses} />
        <CommentList
          parentType="request"
          parentId={requestId}
          isReadOnly={!canComment}
        />
        {canComment && !hasComposer && (
          <LinkButton
            icon={MessageSquarePlus}
            label={t('approvals.detail.addComment')}
            onPress={() => setIsComposing(true)}
          />
        )}
      </ScrollContent>
      {sheet.sheetName === 'action' && (
        <ActionSheet
          requestId={requestId}
          {...sheet.sheetData}
          onFinish={setOutcome}
          onClose={sheet.closeSheet}
        />
      )}
      <ReassignSheets request={request} sheet={sheet} />
    </Screen>
  );
};
export default RequestDetailScreen;
