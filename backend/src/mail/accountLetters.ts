import { CODE_RULES } from "@lotbay/contract";
import type { Letter } from "./letter";

export function codeLetter(code: string): Letter {
  return {
    subject: "Your Lotbay sign-in code",
    paragraphs: [
      `Enter this code to sign in. It works once, for ${CODE_RULES.lifetimeSeconds / 60} minutes.`,
    ],
    code,
    footnote:
      "Never share this code. If you are not signing in, someone knows your password: change it in Profile.",
  };
}

export function invitationLetter(invitation: {
  warehouseName: string;
  companyName: string;
  url: string;
  isReset: boolean;
  lifetime: string;
}): Letter {
  const { warehouseName, companyName, url, isReset, lifetime } = invitation;
  return {
    subject: isReset ? "Set a new Lotbay password" : `${warehouseName} invites you to Lotbay`,
    paragraphs: [
      isReset
        ? `${warehouseName} has sent you a link to set a new password.`
        : `See the stock that ${warehouseName} holds for ${companyName}, request shipments and follow dispatches.`,
    ],
    action: { label: "Set your password", url },
    footnote: `The link works once, for ${lifetime}.`,
  };
}

export function lockedLetter(warehouseName: string): Letter {
  return {
    subject: "Your Lotbay account is locked",
    paragraphs: [
      "Someone gave your password and then too many wrong sign-in codes, so we locked your account.",
      `Ask ${warehouseName} to unlock it. If it was not you, also ask them for a link to set a new password.`,
    ],
  };
}

export function erasedLetter(warehouseName: string): Letter {
  return {
    subject: "Your Lotbay data has been deleted",
    paragraphs: [
      `As you asked, ${warehouseName} has erased your email address, password and sign-ins from Lotbay. This is the last mail you will get from us.`,
      "Your company's stock and shipment records stay, since they belong to the company.",
    ],
  };
}
