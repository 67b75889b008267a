import type { NotificationTexts } from './notification-texts.ts';

export const FRENCH_TEXTS: NotificationTexts = {
  unnamedProvider: 'Notre partenaire',
  status: {
    awaiting_payment: [
      'En attente de votre virement',
      'La commande {order} démarrera dès réception de votre virement.',
    ],
    placed: {
      default: ['Commande envoyée', 'Nous attendons que la boutique accepte la commande {order}.'],
      taxi: ['Recherche d’un chauffeur', 'Nous proposons votre course aux chauffeurs à proximité.'],
      food: ['Commande envoyée', 'Nous attendons que le restaurant accepte la commande {order}.'],
      parcel: ['Recherche d’un livreur', 'Nous proposons votre colis aux livreurs à proximité.'],
      service: [
        'Réservation envoyée',
        'Nous attendons que le professionnel accepte la réservation {order}.',
      ],
    },
    accepted: {
      default: ['Commande acceptée', '{provider} a accepté votre commande.'],
      taxi: ['Chauffeur trouvé', '{provider} a accepté votre course.'],
      parcel: ['Livreur trouvé', '{provider} transportera votre colis.'],
      service: ['Réservation acceptée', '{provider} a accepté votre réservation.'],
    },
    driver_arriving: ['Votre chauffeur est en route', '{provider} vient vous chercher.'],
    on_trip: ['Votre course a commencé', 'Bon trajet avec {provider}.'],
    preparing: {
      default: ['Commande en préparation', '{provider} emballe vos articles.'],
      food: ['Votre repas est en préparation', '{provider} prépare votre commande.'],
      parcel: ['Votre livreur est en route', '{provider} vient récupérer votre colis.'],
    },
    picked_up: {
      default: ['Commande expédiée', 'La commande {order} a quitté la boutique.'],
      food: ['Repas récupéré', 'Votre commande a quitté le restaurant.'],
      parcel: ['Colis récupéré', '{provider} a pris votre colis en charge.'],
    },
    on_the_way: {
      default: [
        'Votre commande est en route',
        'La commande {order} est en route vers votre adresse.',
      ],
      food: ['Votre repas est en route', 'Suivez la livraison sur la carte.'],
      parcel: ['Votre colis est en route', 'Le colis {order} est en route vers son destinataire.'],
    },
    scheduled: ['Intervention planifiée', '{provider} viendra à l’heure que vous avez choisie.'],
    in_progress: ['Intervention en cours', '{provider} a commencé le travail.'],
    completed: {
      default: ['Commande livrée', 'La commande {order} est arrivée. Votre reçu est disponible.'],
      taxi: ['Course terminée', 'Merci d’avoir voyagé avec nous. Votre reçu est disponible.'],
      food: ['Repas livré', 'Bon appétit. Votre reçu est disponible.'],
      parcel: ['Colis livré', 'Le colis {order} a été remis à son destinataire.'],
      service: ['Intervention terminée', '{provider} a terminé. Votre reçu est disponible.'],
    },
    rejected: {
      default: [
        'Commande refusée',
        '{provider} ne peut pas prendre votre commande. Elle ne vous coûte rien.',
      ],
      taxi: [
        'Course refusée',
        'Aucun chauffeur ne peut assurer cette course. Elle ne vous coûte rien, et vous pouvez réserver à nouveau.',
      ],
      parcel: [
        'Envoi refusé',
        'Aucun livreur ne peut prendre ce colis. Cela ne vous coûte rien, et vous pouvez réessayer.',
      ],
      service: [
        'Réservation refusée',
        '{provider} ne peut pas assurer votre réservation. Elle ne vous coûte rien.',
      ],
    },
    expired: {
      default: [
        'Commande sans réponse',
        'La commande {order} n’a pas été acceptée à temps. Elle ne vous coûte rien.',
      ],
      taxi: [
        'Aucun chauffeur trouvé',
        'Aucun chauffeur n’était libre. Cela ne vous coûte rien, et vous pouvez réessayer.',
      ],
      parcel: [
        'Aucun livreur trouvé',
        'Aucun livreur n’était libre. Cela ne vous coûte rien, et vous pouvez réessayer.',
      ],
      service: [
        'Réservation sans réponse',
        'La réservation {order} n’a pas été acceptée à temps. Elle ne vous coûte rien.',
      ],
    },
  },
  cancelled: {
    customer: ['Commande annulée', 'Vous avez annulé la commande {order}.'],
    operator: [
      'Commande annulée',
      'Nous avons dû annuler la commande {order}. Elle ne vous coûte rien.',
    ],
    payment_timeout: [
      'Commande annulée',
      'Le paiement complet de la commande {order} n’est pas arrivé à temps. Toute somme reçue est versée dans votre portefeuille.',
    ],
    transfer_rejected: [
      'Commande annulée',
      'Nous n’avons pas pu accepter le virement de la commande {order}.',
    ],
    provider_closed: [
      'Commande annulée',
      '{provider} a fermé avant l’arrivée de votre virement. L’argent est dans votre portefeuille.',
    ],
  },
  nearby: {
    pickup: {
      default: ['Votre livreur arrive', 'Merci de préparer votre colis.'],
      taxi: ['Votre chauffeur arrive', 'Merci de rejoindre le point de départ.'],
    },
    dropoff: {
      default: ['Votre commande arrive', 'Préparez-vous à accueillir votre livreur.'],
      taxi: ['Vous y êtes presque', 'N’oubliez pas vos affaires.'],
      parcel: ['Votre colis arrive', 'Le livreur est tout près du destinataire.'],
      service: ['Votre professionnel arrive', 'Préparez-vous à l’accueillir.'],
    },
  },
  returns: {
    approved: [
      'Retour accepté',
      'Votre retour pour la commande {order} est accepté. Le remboursement sera versé dans votre portefeuille dès que la boutique aura reçu les articles.',
    ],
    rejected: [
      'Retour refusé',
      'Nous ne pouvons pas accepter votre retour pour la commande {order}. Touchez pour voir le motif.',
    ],
    refunded: [
      'Retour remboursé',
      'Le remboursement de votre retour pour la commande {order} est dans votre portefeuille.',
    ],
  },
  walletTitles: {
    top_up: 'Recharge reçue',
    order_payment: 'Paiement par portefeuille',
    order_refund: 'Commande remboursée',
    return_refund: 'Retour remboursé',
    cancellation_fee: 'Frais d’annulation',
    fee_refund: 'Frais remboursés',
    amount_due_payment: 'Montant dû réglé',
    transfer_credit: 'Virement ajouté au portefeuille',
    deposit_reversal: 'Dépôt corrigé',
    payout: 'Solde reversé',
  },
  walletCredit: 'Votre portefeuille a été crédité de {amount}. Votre solde est de {balance}.',
  walletDebit: 'Votre portefeuille a été débité de {amount}. Votre solde est de {balance}.',
  amountDue: [
    'Montant dû',
    'Vous devez {amount}. Ce montant sera prélevé dès que votre solde le permettra.',
  ],
  transferPartial: [
    'Virement reçu en partie',
    'Envoyez les {amount} restants avec la même référence pour lancer votre commande.',
  ],
  transferRejected: [
    'Virement non confirmé',
    'Nous n’avons pas pu confirmer votre virement de {amount}. Touchez pour voir le motif.',
  ],
  supportReply: [
    'L’assistance a répondu',
    'Vous avez un nouveau message au sujet de la commande {order}.',
  ],
};
