import type {Catalogue} from '../catalogue';

export const account: Catalogue['account'] = {
  language: {
    title: 'Langue',
    ownName: 'Français',
    followPhone: 'Langue du téléphone',
    note: 'Vos e-mails et notifications utilisent aussi cette langue. Les nombres, les heures et les unités suivent les réglages de votre téléphone.',
  },
  signIn: {
    headline: 'Des vélos partout.',
    tagline: 'Un seul compte.',
    privacy: 'Vie privée',
    emailLabel: 'E-mail',
    emailHint: 'Avec ou sans compte, vous recevrez un code.',
    emailPlaceholder: 'nom@example.com',
    sendCode: 'Envoyer le code',
    enterExistingCode: 'J’ai déjà un code',
  },
  codeEntry: {
    title: 'Vérifiez vos e-mails',
    instruction_one:
      'Saisissez le code envoyé à {{email}}. Il est valable {{count}} minute.',
    instruction_other:
      'Saisissez le code envoyé à {{email}}. Il est valable {{count}} minutes.',
    label: 'Code',
    spamHint: 'Pas d’e-mail ? Vérifiez vos spams.',
    resend: 'Renvoyer le code',
    resendCountdown: 'Renvoyer le code dans {{seconds}} s',
    resent: 'Nous vous avons envoyé un nouveau code.',
    signIn: 'Se connecter',
    confirm: 'Confirmer',
  },
  onboarding: {
    step: '{{stepNumber}} sur {{stepCount}}',
    progressLabel: 'Création du compte',
  },
  contactInfo: {
    title: 'Vos coordonnées',
    description: 'Une seule saisie, valable chez tous les opérateurs.',
    nameLabel: 'Nom complet',
    phoneLabel: 'Téléphone (facultatif)',
    phoneHint: 'Uniquement pour vous joindre au sujet d’un trajet.',
  },
  agreement: {
    title: 'Contrat de location',
    description: 'Version {{version}}. Lisez-le, puis signez à la fin.',
    updated:
      'Nous avons mis à jour le contrat. Signez la nouvelle version pour continuer à rouler.',
    summary: {
      price:
        'Vous payez le prix affiché, du déverrouillage au verrouillage. Les pauses sont gratuites.',
      parking:
        'Rendez le vélo dans une zone de stationnement. Pas de frais sans votre accord.',
      cancellation:
        'Une location annulée avant son début est remboursée en totalité.',
    },
    signatureLabel: 'Signature',
    signatureHint: 'La saisie de votre nom complet vaut signature.',
    consent: 'J’ai lu et j’accepte les conditions et le contrat de location.',
    submit: 'Signer et continuer',
    signedBy: 'Signé par',
    signedOn: 'Signé le',
    signedLanguage: 'Langue',
    version: 'Version',
    newerVersion: 'Le texte ci-dessous est une version plus récente.',
  },
  safety: {
    title: 'Roulez en sécurité',
    tipsTitle: 'Conseils de sécurité',
    next: 'Suivant',
    finish: 'Commencer à rouler',
    card: {
      helmet: {
        title: 'Portez un casque',
        message:
          'Il doit être droit, bien ajusté et attaché. La nuit, vérifiez que vos feux sont allumés.',
      },
      brakes: {
        title: 'Vérifiez le vélo',
        message:
          'Testez les deux freins et les pneus, puis réglez la selle. Un problème ? Signalez-le et prenez un autre vélo.',
      },
      trafficRules: {
        title: 'Respectez le code de la route',
        message:
          'Respectez sens de circulation, feux et piétons. Un vélo électrique part vite : démarrez en douceur.',
      },
      parking: {
        title: 'Garez-vous avec soin',
        message:
          'Laissez le vélo debout dans une zone de stationnement de la carte. Ne bloquez ni trottoirs, ni rampes, ni entrées.',
      },
    },
  },
  signOut: {
    action: 'Déconnexion',
    title: 'Se déconnecter ?',
    message:
      'Votre compte reste tel quel. Reconnectez-vous à tout moment avec un code reçu par e-mail.',
    unsentDataMessage:
      'Un avis ou des photos d’un trajet n’ont pas encore été envoyés. Si vous vous déconnectez maintenant, ils seront perdus.',
    confirm: 'Se déconnecter',
    unfinishedRide: {
      title: 'Terminez d’abord votre trajet',
      message:
        'Vous pourrez vous déconnecter une fois votre trajet terminé et transmis en ligne par ce téléphone.',
      confirm: 'OK',
    },
  },
  profile: {
    title: 'Profil',
    editLabel: 'Modifier le profil : {{name}}, {{email}}',
    paymentMethods: 'Moyens de paiement',
    support: 'Assistance',
    privacy: 'Confidentialité',
  },
  editProfile: {
    title: 'Modifier le profil',
    emailLabel: 'E-mail',
    emailHint: 'Pour les codes de connexion et les reçus.',
    changeEmail: 'Modifier',
    saved: 'Profil enregistré.',
  },
  changeEmail: {
    title: 'Modifier l’e-mail',
    introduction:
      'Vous vous connectez avec {{email}}. Si vous changez d’adresse, vous gardez vos trajets, vos cartes et votre cagnotte.',
    label: 'Nouvel e-mail',
    hint: 'Nous y enverrons un code pour confirmer qu’il est bien à vous.',
    changed: 'Adresse e-mail modifiée.',
  },
  billingDetails: {
    title: 'Coordonnées de facturation',
    introduction:
      'Elles figurent sur tous vos reçus et relevés, même les anciens. Videz tous les champs pour les retirer.',
    nameLabel: 'Nom ou société',
    addressLabel: 'Adresse (facultatif)',
    taxIdLabel: 'N° fiscal ou de TVA (facultatif)',
    saved: 'Coordonnées de facturation enregistrées.',
  },
  idCheck: {
    title: 'Vérification d’identité',
    requiredForRide:
      'Cette flotte demande une pièce d’identité avant votre premier trajet.',
    introduction:
      'Une vérification vaut pour toutes les flottes. Seule la personne qui l’effectue voit ces deux photos, que nous supprimons ensuite.',
    frontLabel: 'Recto de la pièce d’identité',
    frontHint:
      'Permis de conduire, carte d’identité ou passeport. Cadrez les quatre coins, sans reflet.',
    selfieLabel: 'Selfie',
    selfieHint:
      'Regardez l’objectif, sous un bon éclairage, sans lunettes de soleil ni casque.',
    submit: 'Envoyer les photos',
    uploadStep: {
      front: 'Envoi de la photo 1 sur 2',
      selfie: 'Envoi de la photo 2 sur 2',
      submission: 'Envoi pour vérification',
    },
    backToBike: 'Retour au vélo',
    pending: {
      badge: 'En cours',
      title: 'Nous vérifions votre identité',
      message:
        'Vous recevrez le résultat ici et par e-mail. En attendant, vous pouvez rouler avec les flottes qui ne demandent pas de pièce d’identité.',
    },
    verified: {
      badge: 'Vérifiée',
      title: 'Identité vérifiée',
      message:
        'Cela vaut pour toutes les flottes qui demandent une pièce d’identité. Vos photos ont été supprimées.',
    },
    rejected: {
      badge: 'À refaire',
      title: 'Votre pièce d’identité n’a pas été acceptée',
      message: 'Réessayez avec de nouvelles photos.',
    },
  },
  deletion: {
    title: 'Supprimer le compte',
    introduction:
      'Votre compte sera fermé chez tous les opérateurs. Cette action est irréversible.',
    walletLoss: 'Vous perdrez votre cagnotte de {{amount}}.',
    unfinishedRide:
      'Vous pourrez supprimer votre compte une fois votre trajet terminé et transmis en ligne par ce téléphone.',
    submit: 'Supprimer mon compte',
    dialog: {
      title: 'Supprimer votre compte ?',
      message: 'Le compte associé à {{email}} sera définitivement supprimé.',
      confirm: 'Oui, supprimer',
      cancel: 'Garder mon compte',
    },
    deleted: 'Votre compte a été supprimé.',
  },
  notifications: {
    title: 'Notifications',
    unreadLabel: 'Notifications non lues',
    unreadBadge: 'Nouveau',
    openSettings: 'Réglages des notifications',
    markAllRead: 'Tout marquer comme lu',
    empty: {
      title: 'Aucune notification',
      message:
        'Les nouvelles de vos trajets, locations et demandes s’affichent ici.',
      action: 'Choisir mes notifications',
    },
  },
  notificationSettings: {
    title: 'Notifications',
    category: {
      ride: {
        label: 'Trajets',
        description: 'Paiements, rappels et trajets partagés',
      },
      booking: {
        label: 'Locations',
        description: 'Invitations, modifications et rappels',
      },
      promotions: {
        label: 'Promotions',
        description: 'Offres et codes promo',
      },
      support: {
        label: 'Assistance',
        description: 'Réponses, signalements et vérifications d’identité',
      },
    },
    note: 'Pendant un trajet, la notification avec la durée et le coût s’affiche toujours. Ces réglages ne bloquent pas les e-mails, comme les invitations, les réponses de l’assistance et les paiements refusés.',
    permission: {
      title: 'Notifications désactivées',
      message:
        'Sans votre autorisation, elles ne s’affichent que dans l’appli.',
      allow: 'Autoriser les notifications',
    },
  },
};
