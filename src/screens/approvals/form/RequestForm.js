import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import FormScreen from '@components/layout/FormScreen';
import {useToast} from '@hooks/useToast';
import {ROUTES} from '@navigation/routeNames';
import ApproverChain from './ApproverChain';
import RequestFields from './RequestFields';
import {useRequestForm} from './useRequestForm';

const getBlockingMessage = (t, template) => {
  if (!template.active) {
    return t('errors.template_deactivated');
  }
  const step = template.steps.find(({approver}) => !approver.active);
  return (
    step &&
    t('approvals.form.blocked', {order: step.order, name: step.approver.name})
  );
};

/** @param {{template: import('@api/generated/schema').TemplateResponse}} props */
const RequestForm = ({template, sourceRequest}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {form, isDraftRestored, discardDraft} = useRequestForm({
    template,
    sourceRequest,
    onSuccess: request => {
      showToast(t('approvals.form.submitted'));
      navigation.popTo(ROUTES.tabs, {
        screen: ROUTES.approvals,
        params: {segment: 'submitted'},
      });
      navigation.navigate(ROUTES.requestDetail, {requestId: request.id});
    },
  });
  const blockingMessage = getBlockingMessage(t, template);

  return (
    <FormScreen
      title={template.name}
      form={form}
      confirmsDiscard={false}
      submitLabel={t('approvals.form.submit')}
      offlineMessage={t('approvals.form.offline')}
      isSubmitDisabled={Boolean(blockingMessage)}>
      <Notice variant="amber" message={blockingMessage} />
      {isDraftRestored && (
        <Notice
          message={t('approvals.form.draftRestored')}
          action={{
            label: t('approvals.form.discardDraft'),
            onPress: discardDraft,
          }}
        />
      )}
      <RequestFields
        template={template}
        values={form.values.values}
        errors={form.errors.values}
        onChange={(key, value) => form.setValue(`values.${key}`, value)}
      />
      <ApproverChain steps={template.steps} ccUsers={template.ccUsers} />
    </FormScreen>
  );
};
export default RequestForm;
