import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {getAttendanceExportPath} from '@api/attendanceApi';
import IconButton from '@components/buttons/IconButton';
import MenuSheet from '@components/sheets/MenuSheet';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {useShareDownload} from '@hooks/useShareDownload';
import {useSheet} from '@hooks/useSheet';
import {addMonths} from '@screens/attendance/months';

/**
 * Also offers the month before `month`, because payroll runs after a month ends.
 * @param {{department?: import('@api/generated/schema').DepartmentResponse}} props
 */
const ExportButton = ({month, department}) => {
  const {t} = useTranslation();
  const {formatMonth} = useDateFormatter();
  const {shareDownload, isDownloading} = useShareDownload();
  const {sheetName, openSheet, closeSheet} = useSheet();

  const buildMenuItem = exportMonth => ({
    icon: FileSpreadsheet,
    label: formatMonth(exportMonth),
    description: department?.name ?? t('attendance.reports.allDepartments'),
    needsConnection: true,
    onPress: () =>
      shareDownload({
        path: getAttendanceExportPath({
          month: exportMonth,
          departmentId: department?.id,
        }),
        name: t('attendance.reports.fileName', {month: exportMonth}),
      }),
  });

  return (
    <>
      <IconButton
        icon={Share}
        label={t('attendance.reports.export')}
        isBusy={isDownloading}
        onPress={() => openSheet('months')}
      />
      {sheetName === 'months' && (
        <MenuSheet
          title={t('attendance.reports.export')}
          items={[month, addMonths(month, -1)].map(buildMenuItem)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default ExportButton;
