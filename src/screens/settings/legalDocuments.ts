import {
  EMAIL_CODE_LIFETIME_MINUTES,
  FREE_ARCHIVE_ROUND_COUNT,
  TRIAL_DAY_COUNT,
} from '@tap-in/golf-rules';

import type { IconName } from '@/components/common';

interface LegalDocument {
  title: string;
  icon: IconName;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

const privacy: LegalDocument = {
  title: 'Privacy',
  icon: 'shield-check-outline',
  summary: 'No ads, no tracking across apps, and your data is never sold.',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: [
        'Your email address, username, display name, home course and Premium status. If you sign in with Apple or Google, we also keep the identifier they give us.',
        'What you enter: rounds, marked shots, notes, practice, course corrections, follows, kudos, comments, groups, leagues, blocks and reports. It is stored on our server, so a new phone gets it all back.',
        `Sign-in codes expire after ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Our server logs requests with their IP address, to keep the service running and to limit abuse.`,
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'Tap-In reads your location only while it is open, and only if you allow it. Nearby courses and yardages are worked out on your phone.',
        'A position is saved only when you mark something, such as a shot. Other golfers never see it.',
      ],
    },
    {
      heading: 'What other golfers see',
      paragraphs: [
        'Anyone signed in can find your username and display name. Your profile shows your handicap index, home course, followers and the golfers you follow. A round is shared when you post it, with the audience you choose. A private account shows its profile and rounds only to followers you approve.',
        'Your kudos and comments show to everyone who can see that round.',
        'Players in a group round see each other’s tee, handicap, strokes, putts and fairways, during the round and after it, whether or not it is posted.',
        'League members see that you are a member. A public league’s leaderboards use only the rounds that each member may see anyway. In a private league, members also see your scores from posted rounds that aren’t private, even if your account is, without the course, date or card. If a league turns private, you are asked first.',
        'You and a golfer you block don’t see each other anywhere.',
        'Your email address, shot positions, hole notes and practice are never shown to anyone else.',
      ],
    },
    {
      heading: 'Other companies',
      paragraphs: [
        'Google Maps supplies the satellite view, so Google receives the area you look at, your IP address and details of your phone when you open it.',
        'Bugsnag receives crash reports and a count of app launches, with your account’s ID and your phone’s model and system version. We don’t send it your name, email address, scores or location.',
        'Our email provider delivers your sign-in codes. Apple or Google knows when you use it to sign in.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'In Settings you can export all of your data, free, at any time.',
        'Signing out keeps your rounds on this phone for your next sign-in. Deleting your account erases your data from our server and from the phone you do it on, and signs you out everywhere. To clear another phone, remove Tap-In from it.',
      ],
    },
  ],
};

const terms: LegalDocument = {
  title: 'Terms',
  icon: 'handshake-outline',
  summary: 'Keep an honest card and be good company. Using Tap-In means you agree to these terms.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'You must be at least 13. Anyone who can read your email can sign in as you, so keep it secure. You can delete your account in Settings at any time.',
      ],
    },
    {
      heading: 'What you post',
      paragraphs: [
        'Your rounds, notes and comments are yours. You allow us to store them and to show them to the people you share them with.',
        'Harassment, hate, spam, impersonation and other objectionable content are not tolerated. You can report a comment or a golfer, and block anyone. We may remove content or accounts that break these rules.',
      ],
    },
    {
      heading: 'Your handicap',
      paragraphs: [
        'Tap-In works out your index from your score differentials. It is not an official handicap from a golf association, and a club or tournament may not accept it.',
      ],
    },
    {
      heading: 'Courses and yardages',
      paragraphs: [
        'Course maps and scorecards come from open data and can be wrong or out of date. GPS distances are estimates. Trust the course’s own card and markers, and check that your competition allows a rangefinder.',
        'The satellite view is subject to Google Maps’ terms of service and Google’s privacy policy.',
      ],
    },
    {
      heading: 'Free and Premium',
      paragraphs: [
        `Scoring, GPS, your handicap and playing with friends are free. The free archive shows your latest ${FREE_ARCHIVE_ROUND_COUNT} rounds; older ones are kept, and are in your exports.`,
        `Each account gets one ${TRIAL_DAY_COUNT}-day Premium trial, which ends by itself and charges nothing. When Premium ends, nothing is deleted.`,
      ],
    },
    {
      heading: 'No guarantees',
      paragraphs: [
        'Tap-In is provided as is, and may change or be unavailable at times. As far as the law allows, we are not liable for losses that come from using it.',
      ],
    },
  ],
};

export const LEGAL_DOCUMENTS = { privacy, terms };
