import {useNavigation} from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import {useTranslation} from 'react-i18next';
import {attendanceApi} from '@api/attendanceApi';
import Card from '@components/cards/Card';
import Notice from '@components/feedback/Notice';
import FormScreen from '@components/layout/FormScreen';
import QueryFallbackScreen from '@components/layout/QueryFallbackScreen';
import ListRow from '@components/lists/ListRow';
import SectionHeader from '@components/lists/SectionHeader';
import IconTile from '@components/primitives/IconTile';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {useForm} from '@hooks/useForm';
import {useToast} from '@hooks/useToast';
import {ROUTES} from '@navigation/routeNames';
import {useAttendanceCardQuery} from '@screens/attendance/useAttendanceCardQuery';
import AreaFields from './rule/AreaFields';
import {
  buildRuleBody,
  buildRuleValues,
  RULE_SCHEMA,
} from './rule/ruleFormValues';
import WorkHoursFields from './rule/WorkHoursFields';

/** @param {{rule?: import('@api/generated/schema').AttendanceRuleResponse}} props */
const RuleForm = ({rule}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {timezone} = useDateFormatter();
  const [saveRule] = attendanceApi.endpoints.saveAttendanceRule.useMutation();
  const form = useForm({
    initialValues: buildRuleValues(rule, timezone),
    schema: RULE_SCHEMA,
    onSubmit: values => saveRule(buildRuleBody(values)).unwrap(),
    onSuccess: () => {
      showToast(t('attendance.rule.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('attendance.rule.title')} form={form}>
      <WorkHoursFields form={form} />
      <Card isPadded={false}>
        <ListRow
          leading={<IconTile icon={CalendarCog} />}
          title={t('attendance.workCalendar.title')}
          titleColor={rule ? 'text' : 'textMuted'}
          subtitle={!rule && t('attendance.rule.saveFirst')}
          onPress={
            rule ? () => navigation.navigate(ROUTES.workCalendar) : undefined
          }
        />
      </Card>
      <SectionHeader title={t('attendance.rule.area')} />
      <AreaFields form={form} />
      {rule && <Notice message={t('attendance.rule.appliesFromNow')} />}
    </FormScreen>
  );
};

const AttendanceRuleScreen = () => {
  const {t} = useTranslation();
  const query = useAttendanceCardQuery();
  if (query.data) {
    return <RuleForm rule={query.data.rule} />;
  }
  return (
    <QueryFallbackScreen
      leading="close"
      title={t('attendance.rule.title')}
      query={query}
    />
  );
};
export default AttendanceRuleScreen;
