// The payment rules for one customer's rides, written without any of the product's code.

const FEE = 200;

export interface ModelOrder {
  method: string;
  total: number;
  stage: 'awaiting' | 'placed' | 'accepted' | 'completed' | 'ended';
  paidAmount: number;
  refundableAmount: number;
}

export class MoneyModel {
  balance = 0;
  amountDue = 0;
  orders: ModelOrder[] = [];

  get points() {
    return this.orders
      .filter(({ stage }) => stage === 'completed')
      .reduce((sum, order) => sum + Math.floor(order.refundableAmount / 100), 0);
  }

  // Each method returns whether the operation is allowed.

  placeOrder(method: string, total: number) {
    const unpaidOrders = this.orders.filter(
      (order) => this.isActive(order) && order.paidAmount < order.total,
    );
    if (method === 'wallet' ? !this.debitBalance(total) : unpaidOrders.length >= 10) return false;
    if (method === 'cash' && this.amountDue >= 1000) return false;
    if (method === 'bank' && unpaidOrders.filter(({ stage }) => stage === 'awaiting').length >= 3) {
      return false;
    }
    this.orders.push({
      method,
      total,
      stage: method === 'bank' ? 'awaiting' : 'placed',
      paidAmount: method === 'wallet' ? total : 0,
      refundableAmount: 0,
    });
    return true;
  }

  receiveDeposit(amount: number, order?: ModelOrder) {
    if (order?.stage !== 'awaiting') return this.creditBalance(amount);
    const usedAmount = Math.min(amount, order.total - order.paidAmount);
    order.paidAmount += usedAmount;
    if (order.paidAmount === order.total) order.stage = 'placed';
    return this.creditBalance(amount - usedAmount);
  }

  reverseDeposit(amount: number, order?: ModelOrder) {
    if (order?.stage === 'awaiting') {
      order.paidAmount -= amount;
    } else {
      this.amountDue += Math.max(0, amount - this.balance);
      this.balance = Math.max(0, this.balance - amount);
    }
    return true;
  }

  endOrder(order: ModelOrder, isByCustomer: boolean) {
    const fee = isByCustomer && order.stage === 'accepted' ? Math.min(FEE, order.total) : 0;
    order.stage = 'ended';
    order.refundableAmount = fee;
    this.balance += order.paidAmount;
    if (!this.debitBalance(fee)) this.amountDue += fee;
    return this.creditBalance(0);
  }

  refundOrder(order: ModelOrder, amount: number) {
    if (amount > order.refundableAmount) return false;
    order.refundableAmount -= amount;
    const waivedAmount = order.stage === 'ended' ? Math.min(amount, this.amountDue) : 0;
    this.amountDue -= waivedAmount;
    return this.creditBalance(amount - waivedAmount);
  }

  debitBalance(amount: number) {
    if (amount > this.balance) return false;
    this.balance -= amount;
    return true;
  }

  isActive({ stage }: ModelOrder) {
    return stage !== 'completed' && stage !== 'ended';
  }

  private creditBalance(amount: number) {
    this.balance += amount;
    if (this.debitBalance(this.amountDue)) this.amountDue = 0;
    return true;
  }
}
