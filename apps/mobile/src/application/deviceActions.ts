// Phone abilities that screens use as they are.
export { watchBackButton } from '../device/ui/backButton';
export { copyText } from '../device/ui/clipboard';
export { isRooted } from '../device/security/integrity';
export { openLink } from '../device/ui/links';
