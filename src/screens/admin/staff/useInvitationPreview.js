import {usersApi} from '@api/usersApi';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {getErrorMessage} from '@utils/errorMessages';

const PREVIEW_DELAY_MS = 500;

export const useInvitationPreview = text => {
  const debouncedText = useDebouncedValue(text, PREVIEW_DELAY_MS);
  const isBlank = debouncedText.trim() === '';
  const {data, error} = usersApi.endpoints.previewInvitations.useQuery(
    debouncedText,
    {skip: isBlank},
  );
  return {
    entries: data && !error && !isBlank ? data.entries : [],
    inputError: error?.fieldErrors && getErrorMessage(error),
  };
};
