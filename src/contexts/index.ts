export { useConfirm, useFeedback, useToast } from './feedback';
export { useActiveYear, useChooseYear, useProfile, useProfileIfSetUp } from './profile';
export { useBooksPages, useBooksQuery, useCatchUp, useRetryFailed, type Pages } from './queries';
export { useBooks, useDevice } from './services';
export { useAction } from './useAction';
